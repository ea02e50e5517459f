@let loaded = schedule.value();

<app-page
  width="wide"
  [heading]="heading()"
  [subheading]="loaded?.customer?.motherName"
  [back]="loaded ? '/coordinator/customers/' + loaded.customer.id : '/coordinator/calendar'"
  [refresh]="schedule"
>
  <app-load-state [loader]="schedule" />
  @if (loaded) {
    @let session = loaded.session;
    @let customer = loaded.customer;
    <div class="panes">
      <div class="stack">
        <ion-card class="stack">
          <div class="spread">
            <h2 class="title numeric">
              {{ session.startAt | day: 'long' }} · {{ session | span }}
            </h2>
            @if (late()) {
              <app-badge [tone]="lateLook.tone" [icon]="lateLook.icon">{{ late() }}</app-badge>
            } @else {
              <app-session-badge [status]="session.status" />
            }
          </div>
          <div class="stack tight">
            <app-icon-line [icon]="serviceIcon(session.service)">
              {{ session.service | service }} · {{ session.durationMin | duration }}
            </app-icon-line>
            <app-icon-line icon="location">
              <span class="typed">{{ customer | address }}</span>
            </app-icon-line>
            @if (session.startedAt) {
              <app-icon-line icon="play">
                {{ t().started(session.startedAt | clock) }}
                @if (session.completedAt) {
                  · {{ t().ended(session.completedAt | clock) }}
                }
              </app-icon-line>
            }
            @if (counterpart(); as other) {
              <app-icon-line icon="repeat">
                {{ other.id === session.makeUpFor ? t().makesUpFor : t().madeUpBy }}
                <a [routerLink]="['..', other.id]">{{ other.startAt | dayTime }}</a>
              </app-icon-line>
            }
          </div>
          <app-session-actions [session]="loaded" (changed)="schedule.reload()" />
          @if (session.status === 'missed') {
            <app-wasted-trip [sessionId]="session.id" />
          }
        </ion-card>
        <app-customer-outreach only="untold" [schedule]="loaded" (changed)="schedule.reload()" />

        <div class="list">
          <div class="person">
            <ion-item
              class="grow"
              [detail]="true"
              [routerLink]="['/coordinator/customers', customer.id]"
            >
              <app-disc slot="start" [name]="customer.motherName" />
              <ion-label
                >{{ customer.motherName }}
                <p>{{ t().customer }}</p></ion-label
              >
            </ion-item>
            <app-call-button iconOnly [phone]="customer.phone" [label]="t().callCustomer" />
          </div>
          @if (loaded.nurse; as nurse) {
            <div class="person">
              <ion-item
                class="grow"
                [detail]="true"
                [routerLink]="['/coordinator/nurses', nurse.userId]"
              >
                <app-disc slot="start" tone="blue" [name]="nurse.fullName" />
                <ion-label
                  >{{ names.full(nurse.userId, nurse.fullName) }}
                  <p>
                    {{ nurse.userId === customer.nurseId ? t().mainNurse : t().substitute }}
                  </p></ion-label
                >
              </ion-item>
              <app-call-button iconOnly [phone]="nurse.phone" [label]="t().callNurse" />
            </div>
          } @else {
            <ion-item
              ><app-disc slot="start" tone="grey" icon="help" />
              <ion-label
                >{{ t().noNurse }}
                @if (customer.openOfferId) {
                  <p>{{ t().onOffer }}</p>
                }
              </ion-label></ion-item
            >
          }
        </div>
      </div>

      <div class="stack">
        <app-session-requests [session]="session" />
        @if (session.reportedAt || session.observations.length > 0) {
          <app-session-outcome [loaded]="loaded" (changed)="schedule.reload()" />
        }
        @if (!customer.erasedAt) {
          <app-customer-details [customer]="customer" />
        }
        <app-customer-history [schedule]="loaded" [sessionId]="session.id" />
      </div>
    </div>
  }
</app-page>

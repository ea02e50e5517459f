@let application = loader.value();
<app-page
  width="wide"
  back="/coordinator/applications"
  [heading]="application?.fullName ?? t().heading"
  [refresh]="loader"
>
  <app-call-button actions [phone]="application?.phone" />
  <app-load-state [loader]="loader" />

  @if (application) {
    <div class="panes">
      <section class="stack">
        <div class="spread heading">
          <h2>{{ t().answers }}</h2>
        </div>
        <ion-card class="stack">
          <app-application-answers [application]="application" />
          @if (application.degreeImageUrl; as url) {
            <app-photo [src]="url" [label]="terms().degree" />
          }
        </ion-card>
      </section>

      <div class="stack">
        <div class="spread heading">
          <h2>{{ t().progress }}</h2>
          <app-application-badge role="status" [status]="application.status" />
        </div>
        @if (application.status === 'rejected') {
          <app-notice tone="grey" [heading]="terms().reason">
            <span class="typed">{{ application.rejectReason }}</span>
          </app-notice>
        } @else {
          <app-step-tracker [application]="application">
            @if (application.status === 'interview_scheduled') {
              <app-interview-panel [application]="application">
                <ion-button fill="outline" (click)="setInterview(application)">
                  <ion-icon slot="start" name="calendar" /> {{ t().moveInterview }}
                </ion-button>
              </app-interview-panel>
            } @else if (application.status === 'interviewed') {
              @if (application.trainingAt) {
                <app-training-panel [application]="application" />
              }
              <ion-button fill="outline" (click)="setTraining(application)">
                <ion-icon slot="start" name="calendar" />
                {{ application.trainingAt ? t().moveTraining : t().setTraining }}
              </ion-button>
            } @else if (application.status === 'contracted') {
              <ion-button [routerLink]="['/coordinator/nurses', application.userId]">
                {{ t().openNurse }}
              </ion-button>
            }
          </app-step-tracker>
          <ion-button fill="outline" class="tone-red" (click)="reject(application)">
            <ion-icon slot="start" name="ban" /> {{ t().reject }}
          </ion-button>
        }

        @if (application.others.length > 0) {
          <h2>{{ t().others }}</h2>
          <ion-list>
            @for (other of application.others; track other.id) {
              <ion-item [detail]="true" [routerLink]="['/coordinator/applications', other.id]">
                <ion-label>
                  {{ terms().submittedOn(other.createdAt | day: 'date') }}
                  <p>{{ other.rejectReason }}</p>
                </ion-label>
                <app-application-badge [status]="other.status" />
              </ion-item>
            }
          </ion-list>
        }
      </div>
    </div>
  }

  @if (application && next(); as status) {
    <ion-button
      footer
      class="main"
      [attr.aria-busy]="moving.busy()"
      (click)="advance(application, status)"
    >
      {{ t().actions[status] }}
    </ion-button>
  }
</app-page>

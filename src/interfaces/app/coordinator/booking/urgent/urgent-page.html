@let controls = form.controls;

<app-page width="wide" back="/coordinator/today" [heading]="t().heading" [subheading]="t().purpose">
  <form [appForm]="saving">
    <div class="panes">
      <ion-card class="stack">
        @if (customer(); as customer) {
          <div class="spread">
            <h2>{{ customer.motherName }}</h2>
            <ion-button fill="clear" (click)="use(null)">{{ t().someoneElse }}</ion-button>
          </div>
          <app-icon-line icon="phone">{{ customer.phone | phone }}</app-icon-line>
          <app-icon-line icon="location">{{ customer | address }}</app-icon-line>
        } @else {
          <app-text-field kind="phone" [control]="controls.phone" [label]="names().phone" />
          @if (known.value()?.length) {
            <app-notice tone="blue" [heading]="t().known">
              @for (other of known.value(); track other.id) {
                <ion-button action (click)="use(other)">{{ t().use(other.motherName) }}</ion-button>
              }
            </app-notice>
          }
          <app-text-field
            kind="name"
            [control]="controls.motherName"
            [label]="adult() ? formWords().patientName : formWords().motherName"
          />
          <app-text-field
            [control]="controls.address"
            [label]="names().address"
            [placeholder]="formWords().addressHint"
          />
          <app-district-field
            [control]="controls.district"
            [wardControl]="controls.ward"
            [label]="names().district"
          />
          <app-checkbox-field [control]="controls.consent" [label]="formWords().consent" />
        }
        <app-select-field
          [control]="controls.service"
          [label]="names().service"
          [choices]="services()"
        />
      </ion-card>

      <section class="stack" [attr.aria-label]="t().who">
        <h2>{{ t().who }}</h2>
        @if (question()) {
          <app-load-state [loader]="arrivals" [skeletons]="2" />
        } @else {
          <p class="muted">{{ t().needsDistrict }}</p>
        }
        @if (arrivals.value(); as arrivals) {
          @if (arrivals.length === 0) {
            <app-notice tone="amber">{{ t().nobody }}</app-notice>
          }
          <app-arrival-list [arrivals]="arrivals" [chosen]="chosen()" (chose)="pick($event)" />
          @if (arrival(); as arrival) {
            <p class="small muted">{{ t().estimate }}</p>
            <app-call-button [phone]="arrival.phone">{{
              t().callNurse(nurseName())
            }}</app-call-button>
          }
        }
        <ion-card class="columns">
          <app-time-field
            [control]="controls.clock"
            [label]="t().clock"
            [hint]="t().clockHint"
            [errors]="{ out_of_range: t().tooEarly(soonest() | clock) }"
          />
          <app-duration-field
            [control]="controls.durationMin"
            [label]="words().duration"
            [errors]="{ out_of_range: words().durationRange(range.min, range.max / 60) }"
          />
        </ion-card>
      </section>
    </div>
  </form>
  <app-submit footer icon="check" [submission]="saving" [disabled]="waiting()">
    {{ confirmation() }}
  </app-submit>
</app-page>

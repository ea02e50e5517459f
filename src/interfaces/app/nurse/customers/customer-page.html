<app-page
  back="/nurse/customers"
  [heading]="customer()?.motherName ?? t().title"
  [refresh]="refresh"
>
  @if (found.value(); as record) {
    @let customer = record.customer;
    @if (!isCurrent(customer)) {
      <app-notice tone="grey" icon="lock">{{ t().readOnly }}</app-notice>
    } @else if (mainNurse(); as name) {
      <app-notice tone="grey" icon="swap">{{ t().substitute(name) }}</app-notice>
    }
    @for (alert of openAlerts(); track alert.id) {
      <app-alert-notice [alert]="alert" [babyNames]="babyNames()" />
    }

    <ion-card class="stack">
      <div class="spread">
        <app-customer-badge [status]="customer.status" />
        <span class="small muted">{{
          t().progress(customer.visitsDone, customer.visitsTotal)
        }}</span>
      </div>
      <app-icon-line [icon]="serviceIcon(customer.service)">{{
        customer.service | service
      }}</app-icon-line>
      @for (baby of babies(); track $index) {
        <app-icon-line icon="baby">
          <span class="strong">{{ baby.name }}</span>
          <div class="small muted">{{ baby.facts }}</div>
        </app-icon-line>
      }
      @if (customer.address) {
        <app-icon-line icon="location">{{ customer | address }}</app-icon-line>
        <app-icon-line icon="phone">
          <a [href]="'tel:' + customer.phone">{{ customer.phone | phone }}</a>
        </app-icon-line>
        <app-contact-buttons withMotorbike [customer]="customer" />
      }
    </ion-card>

    @if (customer.notes || customer.offerNote) {
      <ion-card class="stack">
        <h2>{{ sessionWords().officeNotes }}</h2>
        @for (note of [customer.offerNote, customer.notes]; track $index) {
          <p class="typed" [hidden]="!note">{{ note }}</p>
        }
      </ion-card>
    }

    @if (painted()) {
      <app-growth [customer]="customer" [sessions]="record.sessions" />

      <app-answered-alerts [alerts]="record.alerts" [babyNames]="babyNames()" />

      <h2>{{ t().sessions }}</h2>
      <app-customer-sessions [record]="record" />
    }
  } @else if (agenda.state() === 'ready') {
    <app-load-state [loader]="found.fallback" />
  } @else {
    <app-agenda-gate />
  }
</app-page>

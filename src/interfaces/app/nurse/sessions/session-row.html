@let customer = session().customer;
<ion-card [class]="'tone-' + tone()" [routerLink]="['/nurse/sessions', session().id]">
  <span class="time numeric" [class.struck]="session().status === 'cancelled'">
    <span class="strong">{{ session().startAt | clock }}</span>
    <span class="small muted">{{ end() | clock }}</span>
  </span>
  <span class="grow body">
    <span class="name">{{ customer?.motherName ?? t().formerCustomer }}</span>
    <span class="spread">
      <span class="small muted">
        {{ session().service | service: 'short' }}
        @if (isAhead() && customer?.district; as district) {
          · {{ district | district }}
        }
      </span>
      <app-session-badges [session]="session()" />
    </span>
    @if (remark()) {
      <span class="small muted">{{ remark() }}</span>
    }
  </span>
</ion-card>

@let customer = visit().customer;
<a class="card" [class]="'tone-' + tone()" [routerLink]="['/nurse/sessions', visit().id]">
  <span class="time numeric" [class.struck]="visit().status === 'cancelled'">
    <span class="strong">{{ visit().startAt | clock }}</span>
    <span class="small muted">{{ end() | clock }}</span>
  </span>
  <span class="grow body">
    <span class="name">{{ customer?.motherName ?? t().formerCustomer }}</span>
    <span class="spread">
      <span class="small muted">
        {{ visit().service | service: 'short' }}
        @if (isAhead() && customer?.district; as district) {
          · {{ district | district }}
        }
      </span>
      <app-visit-badges [visit]="visit()" />
    </span>
    @if (remark()) {
      <span class="small muted">{{ remark() }}</span>
    }
  </span>
</a>

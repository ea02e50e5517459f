@let customer = visit().customer;
<a class="card" [class]="'tone-' + tone()" [routerLink]="['/nurse/sessions', visit().id]">
  <span class="time numeric" [class.struck]="visit().status === 'cancelled'">
    <span class="strong">{{ visit().startAt | clock }}</span>
    <span class="small muted">{{ end() | clock }}</span>
  </span>
  <span class="body">
    <span class="words">
      <span class="name">{{ customer?.motherName ?? t().formerCustomer }}</span>
      <span class="small muted">
        {{ visit().service | service: 'short' }}
        @if (customer?.district; as district) {
          · {{ district | district }}
        }
      </span>
      @if (remark()) {
        <span class="small muted">{{ remark() }}</span>
      }
    </span>
    <app-visit-badges brief [visit]="visit()" />
  </span>
</a>

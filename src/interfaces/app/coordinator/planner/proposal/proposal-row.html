<ion-checkbox
  [checked]="row().included"
  [disabled]="!row().choice"
  [attr.aria-label]="t().include(row().customerName)"
  (ionChange)="toggled.emit()"
/>

<a class="customer" [routerLink]="['/coordinator/customers', row().customerId]">
  <span class="strong">{{ row().customerName }}</span>
  <span class="small muted"
    >{{ row().services | service: 'short' }} · {{ row().district | district }}</span
  >
</a>

<p class="when numeric">
  <span>{{ when().times }}</span>
  <span class="small muted">{{ when().days }}</span>
</p>

<app-picker-box
  [label]="t().nurseFor(row().customerName) + ':'"
  [text]="nurseName()"
  [placeholder]="t().choose"
  [disabled]="!!row().settled"
  (click)="changeNurse.emit()"
/>

<div class="cluster tight notes">
  @if (row().settled) {
    <app-badge icon="check">{{ t().settled }}</app-badge>
  } @else if (row().stale) {
    <app-badge tone="red" icon="alert">{{ t().stale }}</app-badge>
  } @else if (row().choice; as choice) {
    @if (choice.obstacles.length > 0) {
      <app-badge tone="amber" icon="alert">{{ choice.obstacles | obstacles }}</app-badge>
    }
    @if (choice.addedKm !== null) {
      <app-badge icon="bike">{{
        t().addedKm(choice.addedKm | amount, row().visits.length)
      }}</app-badge>
    }
    @if (picker().familiarity[choice.familiarity]; as familiarity) {
      <app-badge tone="green" icon="heart">{{ familiarity }}</app-badge>
    }
  } @else if (row().reason; as reason) {
    <app-badge tone="amber" icon="alert">{{ t().reasons[reason] }}</app-badge>
  }
</div>

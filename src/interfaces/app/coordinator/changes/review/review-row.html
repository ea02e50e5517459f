@let visit = row();
<div class="line">
  <div class="grow">
    <p class="numeric" [class.struck]="cancels() ? !visit.skipped : visit.skipped">
      <span class="strong">{{ visit.startAt | day }}</span> · {{ visit | span }}
    </p>
    @if (detail()) {
      <p class="small muted">{{ detail() }}</p>
    }
    @if (clash()) {
      <p class="small strong toned tone-red"><app-icon name="warning" /> {{ clash() }}</p>
    }
    @for (warning of warnings(); track warning) {
      <p class="small toned tone-amber"><app-icon name="alert" /> {{ warning }}</p>
    }
  </div>
  @if (visit.skipped) {
    <button type="button" class="button plain" (click)="skip(false)">{{ t().putBack }}</button>
  } @else if (!cancels()) {
    <button
      type="button"
      class="button plain icon"
      [attr.aria-label]="t().edit(visit.startAt | dayTime)"
      [attr.aria-expanded]="editing()"
      (click)="review().editing.set(editing() ? null : visit.key)"
    >
      <app-icon [name]="editing() ? 'check' : 'edit'" />
    </button>
  } @else if (review().rows().length > 1) {
    <button type="button" class="button plain" (click)="skip(true)">{{ t().keep }}</button>
  }
</div>
@if (editing() && !visit.skipped) {
  <app-row-editor
    [row]="visit"
    [customerId]="customerId()"
    (edited)="review().edit(visit.key, $event)"
  />
}

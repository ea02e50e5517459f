@let session = row();
<div class="line">
  <div class="grow">
    <p class="numeric" [class.struck]="cancels() ? !session.skipped : session.skipped">
      <span class="strong">{{ session.startAt | day }}</span> · {{ session | span }}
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
  @if (session.skipped) {
    <button type="button" class="button plain" (click)="skip(false)">{{ t().putBack }}</button>
  } @else if (!cancels()) {
    <button
      type="button"
      class="button plain icon"
      [attr.aria-label]="t().edit(session.startAt | dayTime)"
      [attr.aria-expanded]="editing()"
      (click)="preview().editing.set(editing() ? null : session.key)"
    >
      <app-icon [name]="editing() ? 'check' : 'edit'" />
    </button>
  } @else if (preview().rows().length > 1) {
    <button type="button" class="button plain" (click)="skip(true)">{{ t().keep }}</button>
  }
</div>
@if (editing() && !session.skipped) {
  <app-row-editor
    [row]="session"
    [customerId]="customerId()"
    (edited)="preview().edit(session.key, $event)"
  />
}

@let session = row();
<div class="line">
  <div class="grow">
    <p class="numeric" [class.struck]="cancels() ? !session.skipped : session.skipped">
      <span class="strong">{{ session.startAt | day }}</span> · {{ session | span }}
      @if (preview().mixed()) {
        · {{ session.service | service: 'short' }}
      }
    </p>
    @if (detail()) {
      <p class="small muted">{{ detail() }}</p>
    }
    @if (clash()) {
      <p class="small strong toned tone-red"><ion-icon name="warning" /> {{ clash() }}</p>
    }
    @for (warning of warnings(); track warning) {
      <p class="small toned tone-amber"><ion-icon name="alert" /> {{ warning }}</p>
    }
  </div>
  @if (session.skipped) {
    <ion-button fill="clear" (click)="skip(false)">{{ t().putBack }}</ion-button>
  } @else if (!cancels()) {
    <ion-button
      fill="clear"
      [attr.aria-label]="t().edit(session.startAt | dayTime)"
      [attr.aria-expanded]="editing()"
      (click)="preview().editing.set(editing() ? null : session.key)"
    >
      <ion-icon slot="icon-only" [name]="editing() ? 'check' : 'edit'" />
    </ion-button>
  } @else if (preview().rows().length > 1) {
    <ion-button fill="clear" (click)="skip(true)">{{ t().keep }}</ion-button>
  }
</div>
@if (editing() && !session.skipped) {
  <app-row-editor
    [row]="session"
    [customerId]="customerId()"
    (edited)="preview().edit(session.key, $event)"
  />
}

@let shown = photo();
@if (purpose() === 'profile') {
  <app-avatar [src]="shown" />
} @else if (shown) {
  <app-photo [src]="shown" [label]="label()" />
}
<ng-content />

<div class="cluster">
  <div class="columns grow">
    <button
      type="button"
      class="button"
      [attr.aria-busy]="shrinking() === 'camera'"
      (click)="pick('camera')"
    >
      <app-icon name="camera" /> {{ shown ? t().retake : t().take }}
    </button>
    <button
      type="button"
      class="button"
      [attr.aria-busy]="shrinking() === 'gallery'"
      (click)="pick('gallery')"
    >
      <app-icon name="image" /> {{ shown ? t().chooseOther : t().choose }}
    </button>
  </div>
  @if (shown && removable()) {
    <button
      type="button"
      class="button icon tone-grey"
      [attr.aria-label]="t().remove"
      (click)="picked.emit(null)"
    >
      <app-icon name="trash" />
    </button>
  }
</div>

@if (fault() === 'camera_denied' || fault() === 'gallery_denied') {
  <app-denied-notice
    icon="camera"
    page="permissions"
    [heading]="faultText()"
    [need]="t().needs[purpose()]"
  />
} @else if (fault()) {
  <app-notice tone="red">{{ faultText() }}</app-notice>
}

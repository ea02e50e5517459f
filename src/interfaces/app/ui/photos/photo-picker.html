@let shown = photo();
@if (purpose() === 'profile') {
  <app-avatar [src]="shown" />
} @else if (shown) {
  <app-photo [src]="shown" [label]="label()" />
}
<ng-content />

<div class="cluster">
  <div class="columns grow">
    <ion-button
      [disabled]="disabled()"
      [attr.aria-busy]="shrinking() === 'camera'"
      (click)="pick('camera')"
    >
      <ion-icon slot="start" name="camera" /> {{ shown ? t().retake : t().take }}
    </ion-button>
    <ion-button
      [disabled]="disabled()"
      [attr.aria-busy]="shrinking() === 'gallery'"
      (click)="pick('gallery')"
    >
      <ion-icon slot="start" name="image" /> {{ shown ? t().chooseOther : t().choose }}
    </ion-button>
  </div>
  @if (shown && removable()) {
    <ion-button
      class="tone-grey"
      [attr.aria-label]="t().remove"
      [disabled]="disabled()"
      (click)="picked.emit(null)"
    >
      <ion-icon slot="icon-only" name="trash" />
    </ion-button>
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

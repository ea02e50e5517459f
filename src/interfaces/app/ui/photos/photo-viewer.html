<app-dialog size="wide" [heading]="label()">
  <div
    #frame
    class="frame"
    [class.zoomed]="view().scale > 1"
    (pointerdown)="onPress($event)"
    (pointermove)="onMove($event)"
    (pointerup)="onRelease($event)"
    (pointercancel)="onRelease($event)"
    (wheel)="onWheel($event)"
    (dblclick)="onDoubleTap($event)"
  >
    <div class="sheet" [style.transform]="transform()">
      <img
        draggable="false"
        [src]="url()"
        [alt]="label()"
        [class.sideways]="quarterTurns() % 2"
        [style.rotate.deg]="quarterTurns() * 90"
      />
    </div>
  </div>
  <div footer class="columns tools">
    <ion-button
      [attr.aria-label]="t().zoomOut"
      [disabled]="view().scale === 1"
      (click)="zoom(1 / zoomStep)"
    >
      <ion-icon slot="icon-only" name="remove" />
    </ion-button>
    <ion-button
      [attr.aria-label]="t().zoomIn"
      [disabled]="view().scale === maxZoom"
      (click)="zoom(zoomStep)"
    >
      <ion-icon slot="icon-only" name="add" />
    </ion-button>
    <ion-button [attr.aria-label]="t().rotate" (click)="rotate()">
      <ion-icon slot="icon-only" name="refresh" />
    </ion-button>
  </div>
</app-dialog>

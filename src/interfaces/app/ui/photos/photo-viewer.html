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
    <button
      type="button"
      class="button"
      [attr.aria-label]="t().zoomOut"
      [disabled]="view().scale === 1"
      (click)="zoom(1 / zoomStep)"
    >
      <app-icon name="remove" />
    </button>
    <button
      type="button"
      class="button"
      [attr.aria-label]="t().zoomIn"
      [disabled]="view().scale === maxZoom"
      (click)="zoom(zoomStep)"
    >
      <app-icon name="add" />
    </button>
    <button type="button" class="button" [attr.aria-label]="t().rotate" (click)="rotate()">
      <app-icon name="refresh" />
    </button>
  </div>
</app-dialog>

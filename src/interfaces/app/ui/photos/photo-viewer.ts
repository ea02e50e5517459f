import {
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { photoMessages } from '#shared/messages/photos/photos';
import { MAX_ZOOM, panned, type Point, wholeView, zoomed } from '#lib/photos/zoom';
import { Dialog } from '../overlays/dialog';
import { Icon } from '../parts/icon';
import { injectMessages } from '../text/messages';

const ZOOM_STEP = 1.6;
const CENTRE: Point = { x: 0, y: 0 };
const arrowSteps: Record<string, Point> = {
  ArrowLeft: { x: 0.1, y: 0 },
  ArrowRight: { x: -0.1, y: 0 },
  ArrowUp: { x: 0, y: 0.1 },
  ArrowDown: { x: 0, y: -0.1 },
};

/** Zooms by pinch, wheel, double tap or button, and pans by dragging or with the arrow keys. */
@Component({
  selector: 'app-photo-viewer',
  imports: [Dialog, Icon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '(keydown)': 'onKey($event)' },
  templateUrl: './photo-viewer.html',
  styleUrl: './photo-viewer.css',
})
export class PhotoViewer {
  readonly url = input.required<string>();
  readonly label = input.required<string>();

  protected readonly t = injectMessages(photoMessages);
  protected readonly view = signal(wholeView);
  protected readonly quarterTurns = signal(0);
  protected readonly zoomStep = ZOOM_STEP;
  protected readonly maxZoom = MAX_ZOOM;
  protected readonly transform = computed(() => {
    const { x, y, scale } = this.view();
    return `translate(${x * 100}%, ${y * 100}%) scale(${scale})`;
  });

  private readonly frame = viewChild.required<ElementRef<HTMLElement>>('frame');
  private readonly fingers = new Map<number, MouseEvent>();

  protected zoom(factor: number, around = CENTRE): void {
    this.view.update((view) => zoomed(view, factor, around));
  }

  protected rotate(): void {
    this.quarterTurns.update((turns) => (turns + 1) % 4);
    this.view.set(wholeView);
  }

  protected onPress(event: PointerEvent): void {
    this.frame().nativeElement.setPointerCapture(event.pointerId);
    this.fingers.set(event.pointerId, event);
  }

  protected onRelease({ pointerId }: PointerEvent): void {
    this.fingers.delete(pointerId);
  }

  protected onMove(event: PointerEvent): void {
    const before = this.fingers.get(event.pointerId);
    if (!before) return;
    this.fingers.set(event.pointerId, event);
    const other = [...this.fingers.values()].find((finger) => finger !== event);
    if (other) return this.zoom(gap(event, other) / gap(before, other), this.pointOf(other));

    const [from, to] = [this.pointOf(before), this.pointOf(event)];
    this.view.update((view) => panned(view, { x: to.x - from.x, y: to.y - from.y }));
  }

  protected onWheel(event: WheelEvent): void {
    event.preventDefault();
    this.zoom(ZOOM_STEP ** (-event.deltaY / 200), this.pointOf(event));
  }

  protected onDoubleTap(event: MouseEvent): void {
    if (this.view().scale > 1) this.view.set(wholeView);
    else this.zoom(ZOOM_STEP ** 2, this.pointOf(event));
  }

  protected onKey({ key }: KeyboardEvent): void {
    const step = arrowSteps[key];
    if (step) this.view.update((view) => panned(view, step));
  }

  private pointOf({ clientX, clientY }: MouseEvent): Point {
    const { left, top, width, height } = this.frame().nativeElement.getBoundingClientRect();
    return { x: (clientX - left) / width - 0.5, y: (clientY - top) / height - 0.5 };
  }
}

function gap(a: MouseEvent, b: MouseEvent): number {
  return Math.max(1, Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY));
}

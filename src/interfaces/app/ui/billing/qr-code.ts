import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { qrDrawing } from '#lib/billing/qr-drawing';

/** Black on white in the dark theme too: some banks' apps cannot read the opposite. */
@Component({
  selector: 'app-qr-code',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <svg
      role="img"
      shape-rendering="crispEdges"
      [attr.aria-label]="label()"
      [attr.viewBox]="'0 0 ' + drawing().size + ' ' + drawing().size"
    >
      <rect width="100%" height="100%" fill="#fff" />
      <path fill="#000" [attr.d]="drawing().path" />
    </svg>
  `,
  styles: `
    :host {
      display: block;
      width: min(100%, 260px);
      margin-inline: auto;
    }
    svg {
      display: block;
      border-radius: 8px;
    }
  `,
})
export class QrCode {
  readonly payload = input.required<string>();
  readonly label = input.required<string>();

  protected readonly drawing = computed(() => qrDrawing(this.payload()));
}

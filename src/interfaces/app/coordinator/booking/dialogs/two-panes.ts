import { ChangeDetectionStrategy, Component } from '@angular/core';

/** A form beside its preview, or above it on a phone. */
@Component({
  selector: 'app-two-panes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: '<ng-content />',
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      align-items: start;
      gap: 20px 24px;
    }
    @media (min-width: 768px) {
      :host {
        grid-template-columns: repeat(2, minmax(0, 1fr));
      }
    }
  `,
})
export class TwoPanes {}

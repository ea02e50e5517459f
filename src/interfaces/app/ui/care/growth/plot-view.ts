import {
  ChangeDetectionStrategy,
  Component,
  effect,
  ElementRef,
  inject,
  input,
  ViewEncapsulation,
} from '@angular/core';
import uPlot from 'uplot';
import type { Plot } from './plots';

/** Draws a plot as wide as its place, and again when that or the colour scheme changes. */
@Component({
  selector: 'app-plot',
  changeDetection: ChangeDetectionStrategy.OnPush,
  // uPlot makes its own elements, which scoped styles would not reach.
  encapsulation: ViewEncapsulation.None,
  template: '',
  styles: `
    @import 'uplot/dist/uPlot.min.css';
    app-plot {
      display: block;
      contain: inline-size;
    }
  `,
})
export class PlotView {
  readonly plot = input.required<Plot>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const darkScheme = matchMedia('(prefers-color-scheme: dark)');
    effect((onCleanup) => {
      const { options, data } = this.plot();
      const drawn = new uPlot({ ...options, width: host.clientWidth }, data, host);
      const resizes = new ResizeObserver(() =>
        drawn.setSize({ width: host.clientWidth, height: options.height }),
      );
      const redraw = (): void => drawn.redraw();
      resizes.observe(host);
      darkScheme.addEventListener('change', redraw);
      onCleanup(() => {
        resizes.disconnect();
        darkScheme.removeEventListener('change', redraw);
        drawn.destroy();
      });
    });
  }
}

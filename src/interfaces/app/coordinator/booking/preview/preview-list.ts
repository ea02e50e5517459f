import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { previewMessages } from '#shared/messages/booking/preview';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { ChangePreview } from './preview';
import { PreviewRow } from './preview-row';

/** The preview: every visit as it will be, with what stands against it. */
@Component({
  selector: 'app-preview-list',
  imports: [Badge, PreviewRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="spread">
      <h3>{{ t().preview }}</h3>
      <div class="cluster" role="status">
        @if (preview().checked()) {
          @if (preview().clashing().length; as count) {
            <app-badge tone="red" icon="warning">{{
              preview().anyBlocked() ? t().refused(count) : t().clashes(count)
            }}</app-badge>
          }
          @if (preview().warnings().length; as count) {
            <app-badge tone="amber" icon="alert">{{ t().warnings(count) }}</app-badge>
          }
          @if (clear()) {
            <app-badge tone="green" icon="check">{{ t().clear }}</app-badge>
          }
        } @else if (!preview().loader.failure()) {
          <app-badge>{{ t().checking }}</app-badge>
        }
      </div>
    </div>
    <ng-content />
    <ol class="list">
      @for (row of preview().rows(); track row.key) {
        <li appReviewRow [row]="row" [preview]="preview()" [customerId]="customerId()"></li>
      }
    </ol>
  `,
  styles: '.spread { min-height: 1.625rem; }',
})
export class PreviewList {
  readonly preview = input.required<ChangePreview>();
  readonly customerId = input.required<string>();

  protected readonly t = injectMessages(previewMessages);

  protected readonly clear = computed(() => {
    const { sessions, clashing, warnings } = this.preview();
    const books = sessions().some((session) => session.kind !== 'cancel');
    return books && clashing().length + warnings().length === 0;
  });
}

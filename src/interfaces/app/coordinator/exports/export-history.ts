import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { listExports } from '#types/contract/exports';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { Api } from '#services/device/api/api';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { exportName, formatNames } from './export-names';

/** Who downloaded what, and when. */
@Component({
  selector: 'app-export-history',
  imports: [DayTimePipe, LoadMore, LoadState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-load-state [loader]="exports" [skeletons]="1" />
    @for (entry of exports.items(); track entry.id) {
      <p>
        {{ nameOf(entry, language()) }} ({{ formatNames[entry.format] }})<br />
        <span class="small muted"
          >{{ entry.at | dayTime: 'date' }} · {{ entry.actorName ?? '–' }}</span
        >
      </p>
    }
    @if (exports.empty()) {
      <p class="muted">{{ t().never }}</p>
    }
    <app-load-more [list]="exports" />
  `,
})
export class ExportHistory {
  private readonly api = inject(Api);
  protected readonly language = injectLanguage();
  protected readonly t = injectMessages(workSummaryMessages);
  protected readonly nameOf = exportName;
  protected readonly formatNames = formatNames;
  protected readonly exports = injectPagedList((query) => this.api.call(listExports, { query }));
}

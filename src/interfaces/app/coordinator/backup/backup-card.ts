import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { getBackupStatus } from '#types/contract/backup';
import { backupMessages } from '#shared/messages/backup/backup';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-backup-card',
  imports: [DayTimePipe, LoadState, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack tight' },
  template: `
    <h2>{{ t().heading }}</h2>
    <app-load-state [loader]="status" />
    @if (status.value(); as status) {
      @if (status.failedAt) {
        <app-notice tone="red" [heading]="t().failed(status.failedAt | dayTime)">{{
          t().tell
        }}</app-notice>
      }
      @if (status.keptDays === 0) {
        <app-notice tone="grey" [heading]="t().off" />
      } @else {
        <app-notice
          [tone]="status.lastAt && !status.overdue ? 'green' : 'amber'"
          [heading]="status.lastAt ? t().last(status.lastAt | dayTime) : t().none"
        >
          {{ status.overdue ? t().overdue : t().kept(status.keptDays) }}
        </app-notice>
      }
    }
  `,
})
export class BackupCard {
  private readonly api = inject(Api);
  protected readonly t = injectMessages(backupMessages);
  protected readonly status = injectLoader(() => this.api.call(getBackupStatus));
}

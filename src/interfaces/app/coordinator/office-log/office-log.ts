import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { listCustomerLog, listNurseLog, removeLogEntry } from '#types/contract/office-log';
import type { LogEntry, LogSubject } from '#types/office-log/log-entry';
import { logMessages } from '#shared/messages/office-log/log';
import { Api } from '#services/device/api/api';
import { LoadMore } from '#interfaces/app/ui/loading/load-more';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectPagedList } from '#interfaces/app/ui/loading/paged-list';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe, DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { Desk } from '../calendar/desk';
import { injectFollowUps } from './follow-ups';

/** The office's own dated notes on a customer or a nurse. */
@Component({
  selector: 'app-office-log',
  imports: [Badge, DayPipe, DayTimePipe, Icon, IonButton, LoadMore, LoadState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', role: 'region', '[attr.aria-label]': 't().heading' },
  templateUrl: './office-log.html',
  styles: `
    .entry {
      display: flex;
      align-items: flex-start;
      padding: 4px 4px 4px 14px;
    }
    .grow {
      padding-block: 8px;
    }
  `,
})
export class OfficeLog {
  readonly kind = input.required<LogSubject['kind']>();
  readonly subjectId = input.required<string>();
  readonly name = input.required<string>();

  private readonly api = inject(Api);
  private readonly desk = inject(Desk);
  private readonly dialogs = inject(Dialogs);
  private readonly choose = injectActionSheet();
  private readonly confirm = injectConfirm();
  private readonly followUps = injectFollowUps();
  private readonly removing = injectAction((id: string, options) =>
    this.api.call(removeLogEntry, { params: { id } }, options),
  );
  protected readonly t = injectMessages(logMessages);
  protected readonly entries = injectPagedList((query) => {
    this.desk.follow();
    const operation = this.kind() === 'customer' ? listCustomerLog : listNurseLog;
    return this.api.call(operation, { params: { id: this.subjectId() }, query });
  });

  protected async add(): Promise<void> {
    const { LogEntryDialog } = await import('./log-entry-dialog');
    const subject = { kind: this.kind(), id: this.subjectId() };
    await this.desk.refreshAfter(this.dialogs.open(LogEntryDialog, { subject, name: this.name() }));
  }

  protected async offerActions(entry: LogEntry): Promise<void> {
    const t = this.t();
    const isDue = entry.followUpOn !== null && entry.followedUpAt === null;
    const action = await this.choose({
      heading: t.options,
      choices: [
        ...(isDue ? [{ value: 'finish', label: t.done, icon: 'check' } as const] : []),
        { value: 'postpone', label: isDue ? t.otherDay : t.setDay, icon: 'calendar' },
        { value: 'remove', label: t.remove, icon: 'trash', danger: true },
      ],
    });
    if (action === 'finish') await this.followUps.finish(entry.id);
    if (action === 'postpone') await this.followUps.postpone(entry.id);
    if (action === 'remove') await this.remove(entry);
  }

  private async remove({ id, text }: LogEntry): Promise<void> {
    const { removeQuestion: heading, remove: confirm } = this.t();
    if (await this.confirm({ heading, text, confirm, danger: true }))
      await this.desk.refreshAfter(this.removing.run(id));
  }
}

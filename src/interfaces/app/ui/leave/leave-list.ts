import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { listLeave, removeLeave } from '#types/contract/leave';
import type { Leave } from '#types/leave/leave';
import { actionMessages } from '#shared/messages/core/actions';
import { leaveMessages } from '#shared/messages/leave/leave';
import { dayCount } from '#lib/leave/days';
import { describeDays } from '#lib/leave/describe';
import { Api } from '#services/device/api/api';
import { CompanyStore } from '#services/device/company/company-store';
import { USUAL_POLL_MS } from '#services/device/core/polling';
import { EmptyState } from '../loading/empty-state';
import { LoadState } from '../loading/load-state';
import { injectSavedFirst } from '../loading/saved-first';
import { injectConfirm } from '../overlays/confirm';
import { Navigation } from '../page/navigation';
import { Badge } from '../parts/badge';
import { CallButton } from '../parts/call-button';
import { Disc } from '../parts/disc';
import { injectAction } from '../saving/action';
import { injectLanguage, injectMessages } from '../text/messages';
import { DaysPipe } from './days-pipe';
import type { NamedNurse } from './leave-dialog';
import { coverAddress, injectRecordLeave } from './record-leave';

/** A nurse's coming days off. Her page places the button that calls `add`. */
@Component({
  selector: 'app-leave-list',
  imports: [Badge, CallButton, DaysPipe, Disc, EmptyState, IonButton, IonCard, LoadState],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './leave-list.html',
  styles: '.top { display: flex; gap: 12px; }',
})
export class LeaveList {
  /** Left out when the nurse looks at her own. */
  readonly nurse = input<NamedNurse>();
  /** The days off that the nurse's phone holds, which are shown until the server answers. */
  readonly saved = input<readonly Leave[]>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  private readonly navigation = inject(Navigation);
  private readonly recordLeave = injectRecordLeave();
  protected readonly t = injectMessages(leaveMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;
  protected readonly dayCount = dayCount;

  readonly leave = injectSavedFirst(
    () => this.saved()?.map((days) => ({ ...days, affectedVisits: 0 })),
    () => this.api.all(listLeave, { query: { nurseId: this.nurse()?.id } }),
    { everyMs: USUAL_POLL_MS },
  );
  private readonly removing = injectAction<string>((id, options) =>
    this.api.call(removeLeave, { params: { id } }, options),
  );

  async add(): Promise<void> {
    if (await this.recordLeave(this.nurse())) await this.showChange();
  }

  protected async cover(leave: Leave): Promise<void> {
    await this.navigation.forward(coverAddress(leave));
  }

  protected async takeBack(leave: Leave): Promise<void> {
    const t = this.t();
    const heading = t.takeBackQuestion(describeDays(leave, this.language()));
    if (!(await this.confirm({ heading, text: t.takeBackText, confirm: t.takeBackConfirm })))
      return;
    await this.removing.run(leave.id);
    await this.showChange();
  }

  private showChange(): Promise<void> {
    this.changed.emit();
    return this.leave.reload();
  }
}

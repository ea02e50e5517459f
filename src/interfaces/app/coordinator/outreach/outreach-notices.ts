import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { declineRenewal, markTold } from '#types/contract/outreach';
import type { Ending, Outreach, OutreachList } from '#types/outreach/outreach';
import { outreachMessages } from '#shared/messages/outreach/outreach';
import { daysBetween } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { problemCodeOf } from '#services/device/api/api-failure';
import { Clock } from '#services/device/core/clock';
import { injectActionSheet } from '#interfaces/app/ui/overlays/action-sheet';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { loadCustomerSchedule } from '../booking/customer-schedule';
import { SessionChanges } from '../booking/session-changes';
import { injectCustomerTexts } from './customer-texts';

/** What the office has still to say to one customer, each with the buttons that settle it. */
@Component({
  selector: 'app-outreach-notices',
  imports: [DayPipe, Icon, IonButton, Notice, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './outreach-notices.html',
  styles: ':host { display: contents; }',
})
export class OutreachNotices {
  readonly outreach = input.required<Outreach>();
  readonly only = input<OutreachList>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly today = inject(Clock).today;
  private readonly language = injectLanguage();
  private readonly choose = injectActionSheet();
  private readonly texts = injectCustomerTexts();
  private readonly params = computed(() => ({ id: this.outreach().customer.id }));
  protected readonly changes = inject(SessionChanges);
  protected readonly t = injectMessages(outreachMessages);

  protected readonly dueDate = computed(() => {
    const { status, dueDate } = this.outreach().customer;
    return status === 'cancelled' ? null : dueDate;
  });
  protected readonly daysToGo = computed(() =>
    daysBetween(this.today(), this.dueDate() ?? this.today()),
  );

  protected readonly composing = injectAction(async () => {
    const schedule = await loadCustomerSchedule(this.api, this.params().id);
    void this.texts.schedule(schedule, this.outreach().untold?.believed);
  });
  protected readonly ticking = injectAction(
    (changedAt: string, options) =>
      this.api.call(markTold, { params: this.params(), body: { changedAt } }, options),
    (error) => {
      const isStale = problemCodeOf(error) === 'stale';
      const text = isStale ? this.t().changedAgain : failureText(error, this.language());
      this.toasts.show(text, { failed: true });
    },
  );
  private readonly declining = injectAction(
    (body: { packageId: string; reason: string }, options) =>
      this.api.call(declineRenewal, { params: this.params(), body }, options),
  );

  protected shows(list: OutreachList): boolean {
    return (this.only() ?? list) === list;
  }

  protected async reloadAfter(change: Promise<unknown>): Promise<void> {
    await change;
    this.changed.emit();
  }

  protected tick(changedAt: string): Promise<void> {
    return this.reloadAfter(this.ticking.run(changedAt));
  }

  protected async decline({ packageId }: Ending): Promise<void> {
    const reason = await this.choose({
      heading: this.t().whyNot(this.outreach().customer.motherName),
      choices: this.t().reasons.map((label) => ({ value: label, label })),
    });
    if (reason) await this.reloadAfter(this.declining.run({ packageId, reason }));
  }
}

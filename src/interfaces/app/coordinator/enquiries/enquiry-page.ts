import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { eraseEnquiry, getEnquiry, reopenEnquiry } from '#types/contract/enquiries';
import type { Enquiry } from '#types/enquiries/enquiry';
import { lifetimes } from '#shared/limits';
import { actionMessages } from '#shared/messages/core/actions';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { formatDay } from '#lib/text/format/dates';
import { DAY, dayOf } from '#lib/time/vietnam-time';
import { Api } from '#services/device/api/api';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Navigation } from '#interfaces/app/ui/page/navigation';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { PhonePipe } from '#interfaces/app/ui/text/number-pipes';
import { CloseEnquiryDialog } from './close-dialog';
import { injectCallLater, injectEnquiryForm } from './enquiry-actions';

@Component({
  selector: 'app-enquiry-page',
  imports: [CallButton, DayPipe, Icon, IonButton, IonCard, LoadState, Notice, Page, PhonePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './enquiry-page.html',
  styles: '.columns { --min: 12rem; }',
})
export class EnquiryPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(enquiryMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly edit = injectEnquiryForm();
  protected readonly callLater = injectCallLater();
  protected readonly enquiry = injectLoader(() =>
    this.api.call(getEnquiry, { params: { id: this.id() } }),
  );

  protected readonly erasedAt = computed(() => {
    const closedAt = this.enquiry.value()?.closedAt;
    return closedAt && dayOf(Date.parse(closedAt) + lifetimes.closedEnquiryDays * DAY);
  });
  protected readonly facts = computed(() => {
    const [enquiry, t] = [this.enquiry.value(), this.t()];
    if (!enquiry) return [];
    const day = (when: string | null): string | null =>
      when && formatDay(when, this.language(), 'full');
    return [
      { name: t.callBackOn, text: !enquiry.closedAt && day(enquiry.callBackOn) },
      { name: t.dueDate, text: day(enquiry.dueDate) },
      { name: t.source, text: enquiry.source && t.sources[enquiry.source] },
      { name: t.note, text: enquiry.note },
      { name: t.askedOn, text: day(enquiry.createdAt) },
    ].filter((fact) => fact.text);
  });

  protected readonly reopening = injectAction(async (_, options) =>
    this.enquiry.set(await this.api.call(reopenEnquiry, { params: { id: this.id() } }, options)),
  );
  protected readonly erasing = injectAction(async (_, options) => {
    await this.api.call(eraseEnquiry, { params: { id: this.id() } }, options);
    await this.navigation.back('/coordinator/enquiries');
  });

  protected async reloadAfter(change: Promise<unknown>): Promise<void> {
    await change;
    await this.enquiry.reload();
  }

  protected close(enquiry: Enquiry): Promise<void> {
    return this.reloadAfter(this.dialogs.open(CloseEnquiryDialog, { enquiry }));
  }

  /** In this page's place, since the enquiry will be gone when she comes back. */
  protected convert(): Promise<void> {
    return this.navigation.replace(`/coordinator/customers/new?enquiryId=${this.id()}`);
  }

  protected async erase({ motherName }: Enquiry): Promise<void> {
    const question = { heading: this.t().eraseQuestion(motherName), confirm: this.t().erase };
    if (await this.confirm({ ...question, danger: true })) await this.erasing.run();
  }
}

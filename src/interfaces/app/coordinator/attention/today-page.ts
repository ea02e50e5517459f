import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { CalendarQuery, SessionState } from '#types/calendar/calendar';
import { todayMessages } from '#shared/messages/attention/today';
import { urgentMessages } from '#shared/messages/booking/urgent';
import { navigationMessages } from '#shared/messages/core/navigation';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { leaveMessages } from '#shared/messages/leave/leave';
import { Attention } from '#services/device/attention/attention';
import { Clock } from '#services/device/core/clock';
import { injectRecordLeave } from '#interfaces/app/ui/leave/record-leave';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Page } from '#interfaces/app/ui/page/page';
import type { Choice } from '#interfaces/app/ui/parts/choice';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ClosureNotices } from '../calendar/closure-notices';
import { Desk, injectRoomForLanes } from '../calendar/desk';
import { NurseChooser } from '../calendar/filters/nurse-chooser';
import { StateCounts } from '../calendar/filters/state-counts';
import { Lanes } from '../calendar/lanes/lanes';
import { SessionList } from '../calendar/sessions/session-list';
import { injectSummary } from '../calendar/summary';
import { injectEnquiryForm } from '../enquiries/enquiry-actions';
import { OutreachCounts } from '../outreach/outreach-counts';
import { AttentionList } from './attention-list';
import { CustomerSearch } from './customer-search';

type Half = 'attention' | 'visits';

@Component({
  selector: 'app-today-page',
  imports: [
    AttentionList,
    ClosureNotices,
    CustomerSearch,
    DayTimePipe,
    Icon,
    IonButton,
    IonRouterLink,
    Lanes,
    NgTemplateOutlet,
    OutreachCounts,
    Page,
    RouterLink,
    Segment,
    SessionList,
    StateCounts,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './today-page.html',
  styleUrl: './today-page.css',
})
export class TodayPage {
  private readonly dialogs = inject(Dialogs);
  private readonly recordLeave = injectRecordLeave();
  private readonly attention = inject(Attention);

  protected readonly t = injectMessages(todayMessages);
  protected readonly leave = injectMessages(leaveMessages);
  protected readonly enquiry = injectMessages(enquiryMessages);
  protected readonly urgent = injectMessages(urgentMessages);
  protected readonly noteEnquiry = injectEnquiryForm();
  protected readonly navigation = injectMessages(navigationMessages);
  protected readonly clock = inject(Clock);
  protected readonly desk = inject(Desk);
  protected readonly roomy = injectRoomForLanes();
  protected readonly state = signal<SessionState | undefined>(undefined);
  protected readonly query = computed((): CalendarQuery => ({
    firstDay: this.clock.today(),
    lastDay: this.clock.today(),
    state: this.state(),
  }));
  protected readonly summary = injectSummary(this.query);
  protected readonly total = computed(() => this.attention.value()?.total);

  /** A phone shows one half at a time. */
  protected readonly half = signal<Half>('attention');
  protected readonly halves = computed((): Choice<Half>[] => {
    const counts = this.summary.value()?.counts;
    const sessions =
      counts && Object.values(counts).reduce((sum, count) => sum + count) - counts.cancelled;
    return [
      { value: 'attention', label: this.t().attention, count: this.total() },
      { value: 'visits', label: this.t().sessions, count: sessions },
    ];
  });

  protected async reportLeave(): Promise<void> {
    const nurse = await this.dialogs.open(NurseChooser, {
      heading: this.leave().whoIsOff,
      activeOnly: true,
    });
    if (nurse) await this.desk.refreshAfter(this.recordLeave(nurse));
  }
}

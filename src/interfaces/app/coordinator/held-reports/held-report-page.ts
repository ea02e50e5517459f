import {
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  linkedSignal,
  viewChild,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonRadio } from '@ionic/angular/ion-radio';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { acceptHeldReport, getHeldReport } from '#types/contract/held-reports';
import { Placement } from '#types/held-reports/held-report';
import { heldReportMessages } from '#shared/messages/held-reports/held-reports';
import { situationOf } from '#lib/held-reports/situation';
import { formatDayTime } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { Comparison } from './comparison';
import { DeclineDialog } from './decline-dialog';

interface Way {
  key: string;
  body: { placement?: Placement; sessionId?: string };
  heading: string;
  detail: string;
}

@Component({
  selector: 'app-held-report-page',
  imports: [
    Comparison,
    DayTimePipe,
    Icon,
    IonButton,
    IonItem,
    IonLabel,
    IonRadio,
    IonRadioGroup,
    IonRouterLink,
    LoadState,
    Notice,
    Page,
    RouterLink,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './held-report-page.html',
  styles: `
    legend {
      margin-bottom: 8px;
      padding: 0;
    }
  `,
})
export class HeldReportPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly toasts = inject(Toasts);
  private readonly choices = viewChild<ElementRef<HTMLElement>>('choices');
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(heldReportMessages);
  protected readonly situationOf = situationOf;

  protected readonly held = injectLoader(() =>
    this.api.call(getHeldReport, { params: { id: this.id() } }),
  );
  /** The ways to accept it: on or beside its session, or as one of the visits that it could be. */
  protected readonly ways = computed((): Way[] => {
    const { placements = [], candidates = [] } = this.held.value() ?? {};
    return [
      ...placements.map((placement) => ({
        key: placement,
        body: { placement },
        ...this.t().placements[placement],
      })),
      ...candidates.map(({ id, startAt, customer, nurseName }) => ({
        key: id,
        body: { sessionId: id },
        heading: formatDayTime(startAt, this.language()),
        detail: [customer?.motherName, nurseName ?? this.t().noNurse].filter(Boolean).join(' · '),
      })),
    ];
  });
  private readonly keys = computed(() => this.ways().map(({ key }) => key), {
    equal: (a, b) => a.join() === b.join(),
  });
  /** Where there are several ways, none is chosen for the nurse. Nor is a visit that is only a guess. */
  protected readonly chosen = linkedSignal((): string | undefined => {
    const [only, ...others] = this.keys();
    return others.length === 0 ? Placement.safeParse(only).data : undefined;
  });

  protected readonly accepting = injectAction<Way['body']>(
    async (body, options) => {
      const request = { params: { id: this.id() }, body };
      this.held.set(await this.api.call(acceptHeldReport, request, options));
    },
    async (error) => {
      const text = isRefusal(error) ? this.t().changed : failureText(error, this.language());
      this.toasts.show(text, { failed: true });
      if (isRefusal(error)) await this.held.reload();
    },
  );

  protected async accept(): Promise<void> {
    const way = this.ways().find(({ key }) => key === this.chosen());
    if (way) {
      await this.accepting.run(way.body);
    } else {
      this.toasts.show(this.t().chooseFirst);
      this.choices()?.nativeElement.scrollIntoView({ block: 'center' });
    }
  }

  protected async decline(): Promise<void> {
    await this.dialogs.open(DeclineDialog, { id: this.id(), deletes: !this.held.value()?.family });
    await this.held.reload();
  }
}

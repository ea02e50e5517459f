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
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Row } from '#interfaces/app/ui/parts/row';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { failureText } from '#interfaces/app/ui/text/failure-text';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { situationOf } from '#lib/sessions/held-reports/situation';
import { Api } from '#services/device/api/api';
import { isRefusal } from '#services/device/api/api-failure';
import { heldReportMessages } from '#shared/messages/coordinator/held-reports';
import { acceptHeldReport, getHeldReport } from '#types/contract/sessions/held-reports';
import type { Placement } from '#types/sessions/held-report';
import { Comparison } from './comparison';
import { DeclineDialog } from './decline-dialog';

@Component({
  selector: 'app-held-report-page',
  imports: [Comparison, DayTimePipe, Icon, LoadState, Notice, Page, RouterLink, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './held-report-page.html',
  styles: `
    legend {
      margin-bottom: 8px;
      padding: 0;
    }
    input {
      flex: none;
      width: 22px;
      height: 22px;
      margin: 0;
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
  private readonly placements = computed(() => this.held.value()?.placements ?? [], {
    equal: (a, b) => a.join() === b.join(),
  });
  /** Where there are two ways, neither is chosen for her. */
  protected readonly placement = linkedSignal(() =>
    this.placements().length === 1 ? this.placements()[0] : undefined,
  );

  protected readonly accepting = injectAction<Placement>(
    async (placement, options) => {
      const request = { params: { id: this.id() }, body: { placement } };
      this.held.set(await this.api.call(acceptHeldReport, request, options));
    },
    async (error) => {
      const text = isRefusal(error) ? this.t().changed : failureText(error, this.language());
      this.toasts.show(text, { failed: true });
      if (isRefusal(error)) await this.held.reload();
    },
  );

  protected async accept(): Promise<void> {
    const placement = this.placement();
    if (placement) {
      await this.accepting.run(placement);
    } else {
      this.toasts.show(this.t().chooseFirst);
      this.choices()?.nativeElement.scrollIntoView({ block: 'center' });
    }
  }

  protected async decline(): Promise<void> {
    await this.dialogs.open(DeclineDialog, { id: this.id() });
    await this.held.reload();
  }
}

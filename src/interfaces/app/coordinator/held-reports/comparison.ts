import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { HeldReport } from '#types/held-reports/held-report';
import { heldReportMessages } from '#shared/messages/held-reports/held-reports';
import { OutcomeView } from '#interfaces/app/ui/care/outcome-view';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { SessionBadge } from '#interfaces/app/ui/parts/status-badges';
import { Photo } from '#interfaces/app/ui/photos/photo';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../nurses/desk-names';

/** A held report beside its session's present state, with the differences marked. The choice goes inside. */
@Component({
  selector: 'app-comparison',
  imports: [
    CallButton,
    DayTimePipe,
    IonButton,
    IonCard,
    IonRouterLink,
    OutcomeView,
    Photo,
    RouterLink,
    ServicePipe,
    SessionBadge,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'panes' },
  templateUrl: './comparison.html',
  styles: `
    :host {
      gap: 12px;
    }
    .facts {
      --min: max(7.5rem, 40%);
    }
    .differs dd {
      color: var(--amber);
      font-weight: 700;
    }
  `,
})
export class Comparison {
  readonly held = input.required<HeldReport>();

  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(heldReportMessages);
  protected readonly invalidValues = computed(() => {
    const { other, ...names } = this.t().fields;
    return this.held().report.invalidValues.map(
      ({ field, value }) => `${(names as Record<string, string>)[field] ?? other}: ${value}`,
    );
  });
}

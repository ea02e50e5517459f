import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { Visit } from '#lib/agenda/visits';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { visitMessages } from '#shared/messages/nurse/visit';
import { AgendaGate } from '../agenda/agenda-gate';
import type { Found } from '../agenda/records';

/** In place of a visit's form: still loading, not found, or no longer open for that report. */
@Component({
  selector: 'app-form-closed',
  imports: [AgendaGate, EmptyState, LoadState, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (found().value(); as visit) {
      <app-empty icon="document" tone="grey" [heading]="t().formClosed">
        <a class="button primary" replaceUrl [routerLink]="['/nurse/sessions', visit.id]">
          {{ t().openVisit }}
        </a>
      </app-empty>
    } @else if (agenda.state() === 'ready') {
      <app-load-state [loader]="found().fallback" />
    } @else {
      <app-agenda-gate />
    }
  `,
  styles: ':host { display: contents; }',
})
export class FormClosed {
  readonly found = input.required<Found<Visit>>();
  protected readonly agenda = inject(AgendaStore);
  protected readonly t = injectMessages(visitMessages);
}

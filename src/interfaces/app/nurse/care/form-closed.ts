import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { sessionMessages } from '#shared/messages/sessions/own';
import type { AgendaSession } from '#lib/agenda/view';
import { AgendaStore } from '#services/device/agenda/agenda-store';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AgendaGate } from '../agenda/agenda-gate';
import type { Found } from '../agenda/records';

/** In place of a visit's form: still loading, not found, or no longer open for that report. */
@Component({
  selector: 'app-form-closed',
  imports: [AgendaGate, EmptyState, IonButton, IonRouterLink, LoadState, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (found().value(); as session) {
      <app-empty icon="document" tone="grey" [heading]="t().formClosed">
        <ion-button class="primary" replaceUrl [routerLink]="['/nurse/sessions', session.id]">
          {{ t().openSession }}
        </ion-button>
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
  readonly found = input.required<Found<AgendaSession>>();
  protected readonly agenda = inject(AgendaStore);
  protected readonly t = injectMessages(sessionMessages);
}

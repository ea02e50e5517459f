import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { Session } from '#types/sessions/session';
import { growthMessages } from '#shared/messages/care/growth';
import { stateMessages } from '#shared/messages/core/states';
import { describeBaby } from '#lib/care/describe';
import { measurementsOf } from '#lib/care/measurements';
import { babiesInCare, babyNamesOf, type CareSubjects } from '#lib/care/subjects';
import { Skeleton } from '../../loading/skeleton';
import { injectLanguage, injectMessages } from '../../text/messages';
import { BabyGrowth } from './baby-growth';

/** A card for each baby of a family. The chart and WHO's table load only when there are readings. */
@Component({
  selector: 'app-growth',
  imports: [BabyGrowth, IonCard, Skeleton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', '[hidden]': 'cards().length === 0' },
  template: `
    @for (card of cards(); track $index) {
      <section [attr.aria-label]="card.heading">
        <ion-card class="stack">
          <h2>{{ card.heading }}</h2>
          @if (card.measurements.length > 0) {
            @defer (on immediate) {
              <app-baby-growth [baby]="card.baby" [measurements]="card.measurements" />
            } @loading {
              <app-skeleton [count]="3" />
            } @error {
              <p class="muted">{{ states().noConnection }}</p>
            }
          } @else {
            <p class="small muted">{{ t().empty }}</p>
          }
        </ion-card>
      </section>
    }
  `,
})
export class Growth {
  readonly customer = input.required<CareSubjects>();
  /** All the family's sessions, whoever did them. */
  readonly sessions = input.required<readonly Session[]>();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(growthMessages);
  protected readonly states = injectMessages(stateMessages);
  protected readonly cards = computed(() =>
    babiesInCare(this.customer()).map((baby, index) => ({
      baby,
      heading: this.t().heading(describeBaby(babyNamesOf(this.customer()), index, this.language())),
      measurements: measurementsOf(baby, index, this.sessions()),
    })),
  );
}

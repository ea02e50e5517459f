import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { WorkTotals } from '#types/work/work-summary';
import { workMessages } from '#shared/messages/work/work';
import { DurationPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';
import { AmountPipe } from '../text/number-pipes';
import { Figure } from './figure';
import { OnTimePipe } from './on-time-pipe';

/** What is paid, in large figures, and the rest beneath. */
@Component({
  selector: 'app-work-totals',
  imports: [AmountPipe, DurationPipe, Figure, IonCard, OnTimePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let work = totals();
    <div class="figures">
      <app-figure class="tone-teal" [label]="t().completed" [value]="work.completed | amount" />
      <app-figure [label]="t().hours" [value]="work.minutes | duration" />
    </div>
    <ion-card
      ><dl class="facts numeric">
        <div>
          <dt>{{ t().onTime }}</dt>
          <dd>{{ work | onTime }}</dd>
        </div>
        @for (name of counts; track name) {
          <div>
            <dt>{{ t()[name] }}</dt>
            <dd>{{ work[name] | amount }}</dd>
          </div>
        }
      </dl></ion-card
    >
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
      container-type: inline-size;
    }
    /* Each is as wide as its value needs: hours and minutes are longer than a count. */
    .figures {
      display: flex;
      flex: 1 1 22rem;
      flex-wrap: wrap;
      gap: 8px;
    }
    app-figure {
      flex: 1 1 auto;
    }
    ion-card {
      flex: 2 1 44rem;
      align-content: center;
      padding: 12px 14px;
    }
    .facts {
      --min: 5rem;
      grid-template-columns: repeat(auto-fit, minmax(max(var(--min), 28%), 1fr));
      gap: 8px;
    }
    @container (min-width: 42rem) {
      .facts {
        grid-template-columns: repeat(5, auto);
      }
    }
    dd {
      font-size: var(--text-lg);
      font-weight: 600;
    }
  `,
})
export class WorkTotalsView {
  readonly totals = input.required<WorkTotals>();

  protected readonly t = injectMessages(workMessages);
  protected readonly counts = ['holiday', 'open', 'cancelled', 'missed'] as const;
}

import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Session } from '#types/sessions/session';
import { observationMessages } from '#shared/messages/care/observations';
import { judgeByItself } from '#lib/care/alerts';
import { describeFinding } from '#lib/care/describe';
import { describeMeasurements } from '#lib/care/describe-outcome';
import { observationsOf } from '#lib/care/records';
import type { BabyNames } from '#lib/care/subjects';
import { ClockPipe } from '../text/date-pipes';
import { injectLanguage, injectMessages } from '../text/messages';

const SHOWN_AT_FIRST = 8;

/** A session's observations in the order of measuring. A long list starts with its latest. */
@Component({
  selector: 'app-observation-list',
  imports: [ClockPipe, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (hiddenCount(); as count) {
      <ion-button fill="clear" (click)="showsAll.set(true)">{{ t().earlier(count) }}</ion-button>
    }
    <ol [attr.aria-label]="t().heading">
      @for (row of rows(); track row.id) {
        <li>
          <time class="strong numeric" [attr.datetime]="row.occurredAt">{{
            row.occurredAt | clock
          }}</time>
          <div class="grow">
            @for (line of row.measured; track $index) {
              <p>{{ line }}</p>
            }
            @for (finding of row.findings; track $index) {
              <p class="strong" [class]="finding.level">{{ finding.words }}</p>
            }
            @for (text of row.texts; track $index) {
              <p class="typed">{{ text }}</p>
            }
            @if (!row.reportedAt) {
              <p class="small muted">{{ t().notArrived }}</p>
            }
          </div>
        </li>
      }
    </ol>
  `,
  styles: `
    :host {
      display: grid;
    }
    ol {
      margin: 0;
      padding: 0;
      list-style: none;
    }
    li {
      display: flex;
      gap: 12px;
      padding-block: 8px;
    }
    li + li {
      border-top: 1px solid var(--line);
    }
    .urgent {
      color: var(--red);
    }
    .watch {
      color: var(--amber);
    }
  `,
})
export class ObservationList {
  readonly session = input.required<Session>();
  readonly babyNames = input.required<BabyNames>();

  private readonly language = injectLanguage();
  private readonly all = computed(() => observationsOf(this.session()));

  protected readonly t = injectMessages(observationMessages);
  protected readonly showsAll = signal(false);
  protected readonly hiddenCount = computed(() =>
    this.showsAll() ? 0 : Math.max(0, this.all().length - SHOWN_AT_FIRST),
  );
  protected readonly rows = computed(() => {
    const [names, language] = [this.babyNames(), this.language()];
    return this.all()
      .slice(this.hiddenCount())
      .map((observation) => ({
        ...observation,
        measured: describeMeasurements(observation, names, language),
        findings: judgeByItself(observation, names).map((finding) => ({
          level: finding.level,
          words: describeFinding(finding, names, language),
        })),
        texts: [observation.motherNotes, observation.issues].filter(Boolean),
      }));
  });
}

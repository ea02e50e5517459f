import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  resource,
} from '@angular/core';
import type { Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import type { Session } from '#types/sessions/session';
import { observationMessages } from '#shared/messages/care/observations';
import { judgeByItself, levelOf } from '#lib/care/alerts';
import { describeOutcome } from '#lib/care/describe-outcome';
import { isBlank } from '#lib/care/outcome';
import { wasJustSent } from '#lib/care/records';
import type { BabyNames } from '#lib/care/subjects';
import type { TypedOutcome } from '#lib/care/typed-outcome';
import { readUnfinished } from '#lib/care/unfinished-form';
import { Drafts } from '#services/device/accounts/drafts';
import { Outbox } from '#services/device/outbox/outbox';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** What a nurse typed into a session's other forms and left there. Ending the session must not lose it. */
@Component({
  selector: 'app-left-drafts',
  imports: [Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (lines().length > 0) {
      <app-notice [tone]="urgent() ? 'red' : 'teal'" [heading]="t().alsoSent">
        @for (line of lines(); track $index) {
          <p class="typed">{{ line }}</p>
        }
      </app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class LeftDrafts {
  readonly session = input.required<Session>();
  readonly babyNames = input.required<BabyNames>();
  readonly forms = input.required<readonly ('report' | 'observation')[]>();
  /** The page sends a photo with them. */
  readonly withPhoto = input(false);

  private readonly drafts = inject(Drafts);
  private readonly outbox = inject(Outbox);
  private readonly language = injectLanguage();
  private readonly sessionId = computed(() => this.session().id);
  private readonly left = resource({ params: this.sessionId, loader: () => this.read() });
  private readonly outcomes = computed(() =>
    (this.left.value() ?? []).map(({ outcome }) => outcome),
  );

  protected readonly t = injectMessages(observationMessages);
  protected readonly lines = computed(() => [
    ...this.outcomes().flatMap((outcome) =>
      describeOutcome(outcome, this.babyNames(), this.language()),
    ),
    ...(this.withPhoto() ? [this.t().leftPhoto] : []),
  ]);
  protected readonly urgent = computed(
    () => levelOf(this.findingsIn(this.outcomes())) === 'urgent',
  );

  /** Sends each as an observation, and gives what they found. */
  async send(): Promise<Finding[]> {
    const left = await this.read();
    for (const { name, outcome } of left) {
      await this.outbox.observe(this.session(), outcome);
      await this.drafts.remove(name);
    }
    return this.findingsIn(left.map(({ outcome }) => outcome));
  }

  private findingsIn(outcomes: Outcome[]): Finding[] {
    return outcomes.flatMap((outcome) => judgeByItself(outcome, this.babyNames()));
  }

  private async read(): Promise<{ name: string; outcome: Outcome }[]> {
    const left = [];
    for (const form of this.forms()) {
      const name = `${form}.${this.sessionId()}`;
      const draft = await this.drafts.read<Partial<TypedOutcome>>(name);
      const outcome = readUnfinished(draft ?? {}, this.babyNames(), this.language());
      if (!isBlank(outcome) && !wasJustSent(outcome, this.session())) left.push({ name, outcome });
    }
    return left;
  }
}

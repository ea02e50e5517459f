import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Finding } from '#types/care/alert';
import type { Outcome } from '#types/care/outcome';
import type { ServiceType } from '#types/sessions/service';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { judgeByItself } from '#lib/care/alerts';
import {
  describeBaby,
  describeFinding,
  describeReadings,
  describeVitals,
} from '#lib/care/describe';
import { allReadings, outcomeOf } from '#lib/care/outcome';
import type { BabyNames } from '#lib/care/subjects';
import { isAdultCare } from '#lib/customers/babies';
import { injectLanguage, injectMessages } from '../text/messages';

interface Fact {
  name: string;
  text?: string | null;
  /** Follows the text, in red. */
  alarming?: string;
}

/** What a report says: readings, notes, danger signs and issues, or why the visit was missed. */
@Component({
  selector: 'app-outcome',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <dl class="facts">
      @for (fact of facts(); track $index) {
        <div>
          <dt>{{ fact.name }}</dt>
          <dd>
            <span class="typed">{{ fact.text }}</span>
            @if (fact.text && fact.alarming) {
              ·
            }
            <span class="typed alarming">{{ fact.alarming }}</span>
          </dd>
        </div>
      }
    </dl>
  `,
  styles: ':host { display: block; } .alarming { color: var(--red); font-weight: 700; }',
})
export class OutcomeView {
  /** A session will do. */
  readonly report = input.required<Outcome & { missedReason?: string | null }>();
  readonly service = input<ServiceType | null>();
  readonly babyNames = input<BabyNames>([null]);

  private readonly language = injectLanguage();
  private readonly t = injectMessages(outcomeMessages);

  protected readonly facts = computed((): Fact[] => {
    const [service, language, t] = [this.service(), this.language(), this.t()];
    const report = outcomeOf(this.report());
    const adult = service ? isAdultCare(service) : false;
    const names = adult ? [] : this.babyNames();
    const findings = judgeByItself(report, names);
    const inWords = (wanted: (finding: Finding) => unknown): string =>
      findings
        .filter(wanted)
        .map((finding) => describeFinding(finding, names, language))
        .join('\n');
    const facts: Fact[] = [
      ...allReadings(report).map((readings, index): Fact => {
        const name = describeBaby(names, index, language);
        if (
          !findings.some(({ baby, sign, level }) => baby === index && !sign && level === 'urgent')
        )
          return { name, text: describeReadings(readings, language) };
        return {
          name,
          text: describeReadings({ babyWeightG: readings.babyWeightG }, language),
          alarming: describeReadings({ ...readings, babyWeightG: null }, language),
        };
      }),
      {
        name: adult ? t.vitalsHeading : t.vitalsOfMother,
        text: describeVitals(report.vitals, language),
      },
      { name: t.dangerSigns, alarming: inWords(({ baby, sign }) => sign ?? baby === undefined) },
      { name: adult ? t.careNotes : t.motherNotes, text: report.motherNotes },
      { name: t.issues, text: report.issues },
      { name: t.missedReason, text: this.report().missedReason },
    ];
    return facts.filter(({ text, alarming }) => text || alarming);
  });
}

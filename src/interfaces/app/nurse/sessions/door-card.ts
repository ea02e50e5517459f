import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { BabyRecord } from '#types/customers/customer';
import { findingMessages } from '#shared/messages/care/findings';
import { sessionMessages } from '#shared/messages/sessions/own';
import { describeBaby, describeReadings, describeVitals } from '#lib/care/describe';
import type { DoorSummary } from '#lib/care/door-summary';
import { sessionTime } from '#lib/care/measurements';
import { formatDay } from '#lib/text/format/dates';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

/** The office's notes, and what the last visits found, whoever did them. */
@Component({
  selector: 'app-door-card',
  imports: [IonCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': 'facts().length === 0' },
  template: `
    <ion-card class="stack">
      <h2>{{ t().atTheDoor }}</h2>
      <dl class="facts">
        @for (fact of facts(); track $index) {
          <div>
            <dt>{{ fact.name }}</dt>
            <dd class="typed">{{ fact.value }}</dd>
          </div>
        }
      </dl>
    </ion-card>
  `,
})
export class DoorCard {
  readonly summary = input.required<DoorSummary>();
  readonly babies = input.required<readonly BabyRecord[]>();
  readonly officeNotes = input.required<string>();

  private readonly language = injectLanguage();

  protected readonly t = injectMessages(sessionMessages);
  protected readonly facts = computed(() => {
    const [t, language] = [this.t(), this.language()];
    const { lastReadings, lastVitals, lastNoted } = this.summary();
    const names = this.babies().map((baby) => baby.babyName);
    const readings = this.babies().map(({ babyAway }, position) => {
      const name = describeBaby(names, position, language);
      if (babyAway) return { name, value: findingMessages[language].away[babyAway] };
      return {
        name: t.lastReadings(name),
        value: describeReadings(lastReadings[position] ?? {}, language),
      };
    });
    const adult = findingMessages[language].subjects[names.length > 0 ? 'mother' : 'patient'];
    const vitals = { name: t.lastReadings(adult), value: describeVitals(lastVitals, language) };
    const notes = (lastNoted ? [lastNoted] : []).map((last) => ({
      name: t.lastNotes(formatDay(sessionTime(last), language), last.nurseName ?? ''),
      value: [last.motherNotes, last.issues].filter(Boolean).join('\n'),
    }));
    const office = { name: t.officeNotes, value: this.officeNotes() };
    return [office, ...readings, vitals, ...notes].filter(({ value }) => value);
  });
}

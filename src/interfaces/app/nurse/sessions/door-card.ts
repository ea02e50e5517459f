import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import { sessionMessages } from '#shared/messages/sessions/own';
import { describeBaby, describeReadings } from '#lib/care/describe';
import type { DoorSummary } from '#lib/care/door-summary';
import { sessionTime } from '#lib/care/measurements';
import type { BabyNames } from '#lib/care/subjects';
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
  readonly babyNames = input.required<BabyNames>();
  readonly officeNotes = input.required<string>();

  private readonly language = injectLanguage();

  protected readonly t = injectMessages(sessionMessages);
  protected readonly facts = computed(() => {
    const [t, language] = [this.t(), this.language()];
    const { lastReadings, lastNoted } = this.summary();
    const readings = lastReadings.map((last, index) => ({
      name: t.lastReadings(describeBaby(this.babyNames(), index, language)),
      value: describeReadings(last, language),
    }));
    const notes = (lastNoted ? [lastNoted] : []).map((last) => ({
      name: t.lastNotes(formatDay(sessionTime(last), language), last.nurseName ?? ''),
      value: [last.motherNotes, last.issues].filter(Boolean).join('\n'),
    }));
    const office = { name: t.officeNotes, value: this.officeNotes() };
    return [office, ...readings, ...notes].filter(({ value }) => value);
  });
}

import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import type { Suggestion } from '#types/planner/plan';
import { nursePickerMessages } from '#shared/messages/planner/nurse-picker';
import { fits, mayBeChosen } from '#lib/planner/choice';
import { formatNumber } from '#lib/text/format/numbers';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { ObstaclesPipe } from '../obstacles-pipe';

@Component({
  selector: 'app-suggestion-row',
  imports: [Badge, Disc, IonItem, IonLabel, ObstaclesPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-item button [detail]="false" [disabled]="disabled()" (click)="chosen.emit()">
      <app-disc
        slot="start"
        [name]="nurse().nurseName"
        [tone]="tone() === 'teal' ? 'teal' : 'grey'"
      />
      <ion-label
        >{{ names.full(nurse().nurseId, nurse().nurseName) }}
        @if (reasons()) {
          <p>{{ reasons() }}</p>
        }
        @if (tone() !== 'teal') {
          <div class="small toned" [class]="'tone-' + tone()">
            {{ nurse().obstacles | obstacles }}
          </div>
        }
        <span class="cluster tight badges">
          @if (best()) {
            <app-badge tone="teal" icon="sparkles">{{ t().best }}</app-badge>
          }
          @if (t().familiarity[nurse().familiarity]; as familiarity) {
            <app-badge tone="green" icon="heart">{{ familiarity }}</app-badge>
          }
          @if (current()) {
            <app-badge tone="blue" icon="check">{{ t().current }}</app-badge>
          }
        </span>
      </ion-label></ion-item
    >
  `,
  styles: `
    /* Why she cannot be chosen must stay readable. */
    ion-item.item-disabled {
      --color: var(--muted);
      opacity: 1;
    }
    .badges:not(:empty) {
      margin-top: 4px;
    }
  `,
})
export class SuggestionRow {
  readonly nurse = input.required<Suggestion>();
  /** Whether the added distance covers more than one session. */
  readonly several = input.required<boolean>();
  readonly disabled = input(false);
  readonly best = input(false);
  readonly current = input(false);
  readonly chosen = output();

  protected readonly names = inject(DeskNames);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(nursePickerMessages);

  protected readonly tone = computed(() => {
    if (fits(this.nurse())) return 'teal';
    return mayBeChosen(this.nurse()) ? 'amber' : 'red';
  });

  protected readonly reasons = computed(() => {
    const { addedKm, visitsADay } = this.nurse();
    if (addedKm === null || !fits(this.nurse())) return null;
    const [t, language] = [this.t(), this.language()];
    const load = visitsADay ? t.load(formatNumber(visitsADay, language)) : t.free;
    return `${t.addedKm(formatNumber(addedKm, language), this.several())} · ${load}`;
  });
}

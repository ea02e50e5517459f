import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import type { Suggestion } from '#types/planner/plan';
import { nursePickerMessages } from '#shared/messages/planner/nurse-picker';
import { fits, mayBeChosen } from '#lib/planner/choice';
import { formatNumber } from '#lib/text/format/numbers';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Row } from '#interfaces/app/ui/parts/row';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { DeskNames } from '../../nurses/desk-names';
import { ObstaclesPipe } from '../obstacles-pipe';

@Component({
  selector: 'app-suggestion-row',
  imports: [Badge, Disc, ObstaclesPipe, Row],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button
      type="button"
      appRow
      [heading]="names.full(nurse().nurseId, nurse().nurseName)"
      [detail]="reasons()"
      [disabled]="disabled()"
      (click)="chosen.emit()"
    >
      <app-disc start [name]="nurse().nurseName" [tone]="tone() === 'teal' ? 'teal' : 'grey'" />
      @if (tone() !== 'teal') {
        <span class="small toned" [class]="'tone-' + tone()">{{
          nurse().obstacles | obstacles
        }}</span>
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
    </button>
  `,
  styles: `
    button:disabled {
      color: var(--muted);
      cursor: not-allowed;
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

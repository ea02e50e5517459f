import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { PickerBox } from '#interfaces/app/ui/fields/picker-box';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { distinct } from '#lib/collections';
import { formatClock, formatDay, formatSpan } from '#lib/text/format/dates';
import type { DraftRow } from '#lib/desk/planner/draft';
import { nursePickerMessages } from '#shared/messages/coordinator/nurse-picker';
import { proposalMessages } from '#shared/messages/coordinator/proposal';
import { ObstaclesPipe } from '../obstacles-pipe';

@Component({
  selector: 'app-proposal-row',
  imports: [AmountPipe, Badge, DistrictPipe, ObstaclesPipe, PickerBox, RouterLink, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './proposal-row.html',
  styleUrl: './proposal-row.css',
})
export class ProposalRow {
  readonly row = input.required<DraftRow>();
  readonly changeNurse = output();
  readonly toggled = output();

  private readonly language = injectLanguage();
  protected readonly t = injectMessages(proposalMessages);
  protected readonly picker = injectMessages(nursePickerMessages);

  /** "09:00–10:00" over "T3 05/01", or "10 ca · 09:00" over "T3 05/01 – T5 14/01". */
  protected readonly when = computed(() => {
    const { visits } = this.row();
    const [first, last] = [visits[0], visits.at(-1)];
    const days = distinct(
      [first, last].map((visit) => visit && formatDay(visit.startAt, this.language())),
    );
    const clocks = distinct(visits.map((visit) => formatClock(visit.startAt)));
    const times = `${clocks.slice(0, 2).join(', ')}${clocks.length > 2 ? '…' : ''}`;
    return {
      times:
        first && first === last
          ? formatSpan(first)
          : `${this.t().visits(visits.length)} · ${times}`,
      days: days.join(' – '),
    };
  });
}

import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { nursePickerMessages } from '#shared/messages/planner/nurse-picker';
import { proposalMessages } from '#shared/messages/planner/proposal';
import { distinct } from '#lib/core/collections';
import type { DraftRow } from '#lib/planner/draft';
import { formatClock, formatDay, formatSpan } from '#lib/text/format/dates';
import { PickerBox } from '#interfaces/app/ui/fields/picker-box';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { DistrictPipe, ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { DeskNames } from '../../nurses/desk-names';
import { ObstaclesPipe } from '../obstacles-pipe';

@Component({
  selector: 'app-proposal-row',
  imports: [
    AmountPipe,
    Badge,
    DistrictPipe,
    IonCheckbox,
    ObstaclesPipe,
    PickerBox,
    RouterLink,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './proposal-row.html',
  styleUrl: './proposal-row.css',
})
export class ProposalRow {
  readonly row = input.required<DraftRow>();
  readonly changeNurse = output();
  readonly toggled = output();

  private readonly names = inject(DeskNames);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(proposalMessages);
  protected readonly picker = injectMessages(nursePickerMessages);
  protected readonly nurseName = computed(() => {
    const { choice } = this.row();
    return choice && this.names.full(choice.nurseId, choice.nurseName);
  });

  /** "09:00–10:00" over "T3 05/01", or "10 ca · 09:00" over "T3 05/01 – T5 14/01". */
  protected readonly when = computed(() => {
    const { visits: sessions } = this.row();
    const [first, last] = [sessions[0], sessions.at(-1)];
    const days = distinct(
      [first, last].map((session) => session && formatDay(session.startAt, this.language())),
    );
    const clocks = distinct(sessions.map((session) => formatClock(session.startAt)));
    const times = `${clocks.slice(0, 2).join(', ')}${clocks.length > 2 ? '…' : ''}`;
    return {
      times:
        first && first === last
          ? formatSpan(first)
          : `${this.t().sessions(sessions.length)} · ${times}`,
      days: days.join(' – '),
    };
  });
}

import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { NurseWork, WorkSummary } from '#types/work/work-summary';
import { actionMessages } from '#shared/messages/core/actions';
import { workSummaryMessages } from '#shared/messages/work/summary';
import { workMessages } from '#shared/messages/work/work';
import { matchesSearch, searchTextOf } from '#lib/text/search';
import { onTimePercent } from '#lib/work/totals';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { DurationPipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { OnTimePipe } from '#interfaces/app/ui/work/on-time-pipe';
import { DeskNames } from '../nurses/desk-names';

const ROWS_AT_FIRST = 50;

const counts = ['holiday', 'lateSynced', 'missed', 'cancelled'] as const;
const columns = ['completed', 'hours', 'onTime', ...counts] as const;
type Column = (typeof columns)[number];

function figureOf(nurse: NurseWork, column: Column): number {
  if (column === 'hours') return nurse.minutes;
  return column === 'onTime' ? (onTimePercent(nurse) ?? -1) : nurse[column];
}

/** A line for each nurse, by name or by any figure. A phone shows the two that are paid. */
@Component({
  selector: 'app-nurse-table',
  imports: [
    AmountPipe,
    DurationPipe,
    Icon,
    IonButton,
    OnTimePipe,
    RouterLink,
    SearchBox,
    ServicePipe,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './nurse-table.html',
  styleUrl: './nurse-table.css',
})
export class NurseTable {
  readonly summary = input.required<WorkSummary>();

  protected readonly names = inject(DeskNames);
  protected readonly t = injectMessages(workSummaryMessages);
  protected readonly words = injectMessages(workMessages);
  protected readonly actions = injectMessages(actionMessages);
  protected readonly columns = columns;
  protected readonly counts = counts;
  protected readonly query = signal('');
  protected readonly sortedBy = signal<Column | null>(null);
  protected readonly shown = signal(ROWS_AT_FIRST);

  protected readonly nurses = computed(() => {
    const column = this.sortedBy();
    const matching = this.summary().nurses.filter(({ nurseName }) =>
      matchesSearch(searchTextOf(nurseName), this.query()),
    );
    return column ? matching.sort((a, b) => figureOf(b, column) - figureOf(a, column)) : matching;
  });
}

import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  output,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { StatementLine } from '#types/statements/statement';
import { actionMessages } from '#shared/messages/core/actions';
import { statementMessages } from '#shared/messages/statements/statement';
import { groupBy } from '#lib/core/collections';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Segment } from '#interfaces/app/ui/parts/segment';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import type { Answer } from './suggestion-row';
import { TransferCard } from './transfer-card';

const LINES_AT_ONCE = 20;
const groups = ['undecided', 'matched', 'done'] as const;
type Group = (typeof groups)[number];

function groupOf({ status }: StatementLine): Group {
  return status === 'undecided' || status === 'matched' ? status : 'done';
}

/** A statement's transfers, by what is still to be done about them. */
@Component({
  selector: 'app-transfer-list',
  imports: [EmptyState, IonButton, Segment, TransferCard],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-segment [label]="t().show" [choices]="choices()" [(value)]="group" />
    @for (line of listed().slice(0, shown()); track line.id) {
      <app-transfer-card
        [line]="line"
        [busy]="busy()"
        (answered)="answered.emit({ line, answer: $event })"
      />
    } @empty {
      <app-empty icon="check" [heading]="t().empty[group()]" />
    }
    @if (listed().length > shown()) {
      <ion-button fill="clear" (click)="showMore()">{{ actions().showMore }}</ion-button>
    }
  `,
})
export class TransferList {
  readonly lines = input.required<readonly StatementLine[]>();
  readonly busy = input(false);
  readonly answered = output<{ line: StatementLine; answer: Answer }>();

  protected readonly t = injectMessages(statementMessages);
  protected readonly actions = injectMessages(actionMessages);
  private readonly grouped = computed(() => groupBy(this.lines(), groupOf));
  protected readonly choices = computed(() =>
    groups.map((value) => {
      return {
        value,
        label: this.t().groups[value],
        count: this.grouped().get(value)?.length ?? 0,
      };
    }),
  );
  protected readonly group = linkedSignal<Map<Group, StatementLine[]>, Group>({
    source: this.grouped,
    computation: (grouped, before) =>
      before?.value ?? groups.find((group) => grouped.has(group)) ?? 'done',
  });

  /** A transfer that has just been decided keeps its place, so that the next does not move under her hand. */
  protected readonly listed = linkedSignal<
    { lines: readonly StatementLine[]; group: Group },
    StatementLine[]
  >({
    source: () => ({ lines: this.lines(), group: this.group() }),
    computation: ({ lines, group }, before) => {
      const kept = new Set(before?.source.group === group ? before.value.map(({ id }) => id) : []);
      return lines.filter((line) => groupOf(line) === group || kept.has(line.id));
    },
  });
  protected readonly shown = linkedSignal({ source: this.group, computation: () => LINES_AT_ONCE });

  protected showMore(): void {
    this.shown.update((count) => count + LINES_AT_ONCE);
  }
}

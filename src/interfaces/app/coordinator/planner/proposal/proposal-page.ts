import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { proposalMessages } from '#shared/messages/planner/proposal';
import { distinct } from '#lib/core/collections';
import { besideOtherRows, type DraftRow } from '#lib/planner/draft';
import { formatDay } from '#lib/text/format/dates';
import { matchesSearch, searchTextOf } from '#lib/text/search';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { LoadState } from '#interfaces/app/ui/loading/load-state';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Page } from '#interfaces/app/ui/page/page';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { SearchBox } from '#interfaces/app/ui/parts/search-box';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { injectPickNurse } from '../pick-nurse';
import { injectAccept } from './accept';
import { Draft } from './draft';
import { ProposalRows } from './proposal-rows';
import { ProposalTotals } from './proposal-totals';
import { SearchProgress } from './search-progress';

/** Shorter proposals need no search box. */
const SEARCH_FROM_ROWS = 10;
const NAMES_IN_NOTICE = 3;

@Component({
  selector: 'app-proposal-page',
  imports: [
    EmptyState,
    Icon,
    IonButton,
    IonCheckbox,
    IonRouterLink,
    LoadState,
    Notice,
    Page,
    ProposalRows,
    ProposalTotals,
    RouterLink,
    SearchBox,
    SearchProgress,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './proposal-page.html',
})
export class ProposalPage {
  readonly kind = input.required<'fill' | 'cover'>();
  readonly nurseId = input<string>();
  readonly firstDay = input<string>();
  readonly lastDay = input<string>();

  private readonly confirm = injectConfirm();
  private readonly pickNurse = injectPickNurse();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(proposalMessages);
  protected readonly query = signal('');

  protected readonly absence = computed(() => {
    const [firstDay, lastDay] = [this.firstDay() || undefined, this.lastDay() || undefined];
    return this.kind() === 'cover' ? { nurseId: this.nurseId() ?? '', firstDay, lastDay } : null;
  });
  protected readonly draft = new Draft(this.absence);

  protected readonly isLeaving = computed(
    () => this.kind() === 'cover' && !(this.lastDay() && this.draft.plan.value()?.nurseActive),
  );
  protected readonly handOver = linkedSignal(this.isLeaving);
  protected readonly accept = injectAccept(this.draft, () =>
    this.handOver() ? this.nurseId() : undefined,
  );

  protected readonly scope = computed(() => {
    if (this.kind() === 'fill') return this.t().fillScope;
    const nurseName = this.draft.plan.value()?.nurseName;
    return nurseName && `${nurseName} · ${this.days()}`;
  });
  protected readonly searchable = computed(() => this.draft.rows().length >= SEARCH_FROM_ROWS);
  protected readonly matching = computed(() => {
    const query = this.searchable() && this.query();
    const textOf = (row: DraftRow): string => searchTextOf(row.customerName, row.choice?.nurseName);
    return this.draft.rows().filter((row) => !query || matchesSearch(textOf(row), query));
  });
  protected readonly groups = computed(() => [
    { name: 'unplaced' as const, firstCount: 5, rows: this.matching().filter((row) => row.reason) },
    {
      name: 'proposed' as const,
      firstCount: 40,
      rows: this.matching().filter((row) => !row.reason),
    },
  ]);
  protected readonly staleNames = computed(() => {
    const names = distinct(this.draft.rows().map((row) => (row.stale ? row.customerName : null)));
    const unnamed = names.length - NAMES_IN_NOTICE;
    return names.slice(0, NAMES_IN_NOTICE).join(', ') + (unnamed > 0 ? ` (+${unnamed})` : '');
  });

  protected async changeNurse(row: DraftRow): Promise<void> {
    const choice = await this.pickNurse(
      { sessionIds: row.visits.map((session) => session.sessionId) },
      {
        subheading: row.customerName,
        chosenId: row.choice?.nurseId,
        exceptId: this.absence()?.nurseId,
        amend: besideOtherRows(row, this.draft.rows()),
      },
    );
    if (choice) this.draft.edit(row, { choice, included: true, stale: false });
  }

  protected async proposeAgain(): Promise<void> {
    const question = { heading: this.t().discardEdits, confirm: this.t().proposeAgain };
    if (!this.draft.edited() || (await this.confirm(question))) await this.draft.proposeAgain();
  }

  private days(): string {
    const days = [this.firstDay(), this.lastDay()].map(
      (day) => day && formatDay(day, this.language()),
    );
    const [first, last] = days;
    if (last) return first && first !== last ? `${first} – ${last}` : last;
    return first ? this.t().from(first) : this.t().allComing;
  }
}

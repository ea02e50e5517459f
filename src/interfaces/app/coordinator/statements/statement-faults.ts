import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import type { ColumnMap, Mapping } from '#types/imports/import';
import type { StatementResult } from '#types/statements/statement';
import { importMessages } from '#shared/messages/imports/imports';
import { statementMessages } from '#shared/messages/statements/statement';
import { describeLeftOut, explain, explainSheets, sortProblems } from '#lib/imports/explain';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { SheetMapper } from '../imports/sheet-mapper';

const ROWS_NAMED = 10;

/** What was not read of a statement, and the way to say where its columns are. */
@Component({
  selector: 'app-statement-faults',
  imports: [Notice, SheetMapper],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @for (notice of notices(); track notice.heading) {
      <app-notice [tone]="notice.tone" [heading]="notice.heading">
        @for (text of notice.texts; track $index) {
          <p>{{ text }}</p>
        }
      </app-notice>
    }
    @for (sheet of result().sheets; track $index) {
      @if (sheet.headers.length > 0) {
        <app-sheet-mapper
          kind="statement"
          [sheet]="sheet"
          [byHand]="mapping()[$index]"
          [isOnly]="result().sheets.length === 1"
          [hasProblems]="troubledSheets().includes(sheet.name)"
          (changed)="remap($index, $event)"
        />
      }
    }
  `,
})
export class StatementFaults {
  readonly result = input.required<StatementResult>();
  readonly mapping = model.required<Mapping>();

  private readonly language = injectLanguage();
  private readonly t = injectMessages(statementMessages);
  private readonly imports = injectMessages(importMessages);
  /** The transfers that await a person are listed apart, with the way to decide them. */
  private readonly problems = computed(() =>
    sortProblems(
      this.result().problems.filter(
        ({ code }) => code !== 'unmatched' && code !== 'maybe_recorded',
      ),
    ),
  );
  protected readonly troubledSheets = computed(() =>
    this.problems().ofSheets.map(({ sheet }) => sheet),
  );

  protected readonly notices = computed(() => {
    const [words, language, { ofSheets, byRow }] = [
      this.imports(),
      this.language(),
      this.problems(),
    ];
    const ofRows = byRow
      .slice(0, ROWS_NAMED)
      .flat()
      .map((problem) => {
        const cell = [problem.column, problem.value && `“${problem.value}”`]
          .filter(Boolean)
          .join(' ');
        return `${words.row(problem.row)}, ${cell}: ${explain(problem, language)}`;
      });
    // Balances and signatures are on every statement, so only hidden rows are worth a word.
    const hiding = this.result().sheets.map((sheet) => ({
      ...sheet,
      totalRows: [],
      footerRows: [],
      mayHideRows: false,
    }));
    return [
      { tone: 'red' as const, heading: words.cannotRead, texts: explainSheets(ofSheets, language) },
      { tone: 'red' as const, heading: this.t().unreadable(byRow.length), texts: ofRows },
      { tone: 'amber' as const, heading: words.notRead, texts: describeLeftOut(hiding, language) },
    ].filter(({ texts }) => texts.length > 0);
  });

  protected remap(sheet: number, map: ColumnMap | undefined): void {
    const { [sheet]: replaced, ...others } = this.mapping();
    this.mapping.set(map ? { ...others, [sheet]: map } : others);
  }
}

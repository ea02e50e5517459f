import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { importMessages } from '#shared/messages/imports/imports';
import { describeLeftOut, explainSheets, sortProblems } from '#lib/imports/explain';
import { type ImportJob, ImportRun } from '#services/device/imports/import-run';
import { Skeleton } from '#interfaces/app/ui/loading/skeleton';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { AmountPipe } from '#interfaces/app/ui/text/number-pipes';
import { Figure } from '#interfaces/app/ui/work/figure';
import { ProblemList } from './problem-list';
import { SampleList } from './sample-list';
import { SheetMapper } from './sheet-mapper';

/** What the server found in the file: before the import, and after it. */
@Component({
  selector: 'app-import-preview',
  imports: [AmountPipe, Figure, IonButton, Notice, ProblemList, SampleList, SheetMapper, Skeleton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack loose' },
  templateUrl: './import-preview.html',
})
export class ImportPreview {
  readonly job = input.required<ImportJob>();

  private readonly language = injectLanguage();
  protected readonly run = inject(ImportRun);
  protected readonly t = injectMessages(importMessages);
  protected readonly isPreview = computed(() =>
    ['reading', 'previewed'].includes(this.job().stage),
  );
  protected readonly result = computed(() => this.job().outcome ?? this.job().preview);
  protected readonly problems = computed(() => sortProblems(this.result()?.problems ?? []));
  protected readonly warnedRows = computed(
    () => sortProblems(this.job().preview?.warnings ?? []).byRow,
  );
  protected readonly leftOut = computed(() =>
    describeLeftOut(this.job().preview?.sheets ?? [], this.language()),
  );
  protected readonly sheetTexts = computed(() =>
    explainSheets(this.problems().ofSheets, this.language()),
  );
  protected readonly troubledSheets = computed(() =>
    this.problems().ofSheets.map(({ sheet }) => sheet),
  );

  /** Nurses from the file who cannot sign in, and whose codes are not on screen. */
  protected readonly withoutCode = computed(() => {
    const { kind, stage, preview, outcome, codes } = this.job();
    if (stage === 'previewed' && preview?.created === 0) return preview.withoutPassword;
    if (stage !== 'finished' || kind !== 'nurses' || !outcome) return 0;
    return Math.max(0, outcome.withoutPassword + outcome.created - codes.length);
  });
}

import { computed, inject, Injectable, signal } from '@angular/core';
import type { Language } from '#types/accounts/account';
import {
  continueImport,
  getBadRows,
  importCustomers,
  importNurses,
  listImportRows,
} from '#types/contract/imports';
import type {
  ColumnMap,
  ImportKind,
  ImportProblem,
  ImportResult,
  IssuedCode,
  Mapping,
  SampleRow,
} from '#types/imports/import';
import { markOf, withColumn } from '#lib/imports/column-map';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { ApiFailure } from '../api/api-failure';
import { copyOfSpreadsheet } from './spreadsheet-copy';

/** Progress is the server's own count after each slice. */
const SLICES = 40;
const SMALLEST_SLICE = 100;

export type ImportStage = 'reading' | 'previewed' | 'importing' | 'paused' | 'finished';

export interface ImportJob {
  kind: ImportKind;
  file: File;
  stage: ImportStage;
  mapping: Mapping;
  /** The rows marked on screen, as `markOf` names them. */
  renewals: string[];
  /** The latest preview. */
  preview?: ImportResult;
  /** The latest slice's answer. */
  outcome?: ImportResult;
  codes: IssuedCode[];
  failure?: unknown;
}

/** One file on its way in. It outlives its screen, so that leaving loses neither progress nor codes. */
@Injectable({ providedIn: 'root' })
export class ImportRun {
  private readonly api = inject(Api);
  private readonly state = signal<ImportJob | null>(null);
  /** Rises when answers that are under way are no longer wanted. */
  private turn = 0;
  private pauseAsked = false;

  readonly job = this.state.asReadonly();

  /** Counted by what the server has, so that a slice whose answer was lost counts too. */
  readonly imported = computed(() => {
    const { preview, outcome } = this.state() ?? {};
    return preview && outcome
      ? Math.max(0, outcome.skipped + outcome.created - preview.skipped)
      : 0;
  });

  constructor() {
    inject(Account).onAccessEnded(() => this.close());
  }

  async open(kind: ImportKind, chosen: File): Promise<void> {
    this.state.set({ kind, file: chosen, stage: 'reading', mapping: {}, renewals: [], codes: [] });
    await this.attempt('previewed', async () => {
      this.update({ file: await copyOfSpreadsheet(chosen) });
      await this.preview();
    });
  }

  async preview(): Promise<void> {
    this.update({ stage: 'reading', outcome: undefined });
    await this.attempt('previewed', async (isWanted) => {
      const preview = await this.send({});
      if (isWanted()) this.update({ preview, stage: 'previewed' });
    });
  }

  /** Without a map, the server finds the sheet's columns itself again. */
  async remap(sheet: number, map: ColumnMap | undefined): Promise<void> {
    const { [sheet]: replaced, ...others } = this.state()?.mapping ?? {};
    this.update({ mapping: map ? { ...others, [sheet]: map } : others });
    await this.preview();
  }

  async markRenewal(problem: ImportProblem): Promise<void> {
    const mark = markOf(this.sheetIndexOf(problem), problem.row);
    this.update({ renewals: [...this.current().renewals, mark] });
    await this.preview();
  }

  async ignoreColumn(problem: ImportProblem): Promise<void> {
    const index = this.sheetIndexOf(problem);
    const sheet = this.current().preview?.sheets[index];
    const column = problem.field && sheet?.columns[problem.field];
    if (sheet && column !== undefined)
      await this.remap(index, withColumn(sheet, column, undefined));
  }

  /** If the server no longer has the judged file, it is sent again. */
  findRows(query: { q: string; offset: number }): Promise<{ items: SampleRow[]; total: number }> {
    const find = ({ runId }: Partial<ImportResult> = {}): ReturnType<ImportRun['findRows']> =>
      runId
        ? this.api.call(listImportRows, { params: { runId }, query })
        : Promise.resolve({ items: [], total: 0 });
    return orIfGone(find(this.current().preview), async () => find(await this.send({})));
  }

  /** Repeats one request until no row remains: the server skips what it has. */
  async commit({ renewCodes = false } = {}): Promise<void> {
    // A second start would drop the first one's answer, and with it the nurses' codes.
    if (this.state()?.stage === 'importing') return;
    const limit = Math.max(
      SMALLEST_SLICE,
      Math.ceil((this.state()?.preview?.created ?? 0) / SLICES),
    );
    this.pauseAsked = false;
    this.update({ stage: 'importing' });
    await this.attempt('paused', async (isWanted) => {
      for (let slice = 0; this.state()?.stage === 'importing'; slice++) {
        const outcome = await this.sendSlice(limit, renewCodes && slice === 0);
        if (!isWanted()) return;
        const unfinished = this.pauseAsked ? 'paused' : 'importing';
        const codes = latestCodes([...(this.state()?.codes ?? []), ...outcome.codes]);
        this.update({ outcome, codes, stage: outcome.remaining > 0 ? unfinished : 'finished' });
      }
    });
  }

  /** Takes effect after the slice that is under way. */
  pause(): void {
    this.pauseAsked = true;
  }

  close(): void {
    this.turn++;
    this.state.set(null);
  }

  badRows(language: Language): Promise<File> {
    const { kind, file } = this.current();
    const query = { language, ...this.choices() };
    return this.api.exchangeFile(getBadRows, file, { params: { kind }, query });
  }

  private sheetIndexOf({ sheet }: ImportProblem): number {
    return this.current().preview?.sheets.findIndex(({ name }) => name === sheet) ?? 0;
  }

  private choices(): { mapping: string; renewals: string } {
    const { mapping, renewals } = this.current();
    return { mapping: JSON.stringify(mapping), renewals: renewals.join() };
  }

  /** Nurses always go with their file, whose answer also counts those who still lack a code. */
  private sendSlice(limit: number, renewCodes: boolean): Promise<ImportResult> {
    const { kind, preview, outcome } = this.current();
    const runId = kind === 'customers' && (outcome ?? preview)?.runId;
    const withFile = (): Promise<ImportResult> =>
      this.send({ commit: 'true', limit, renewCodes: renewCodes ? 'true' : undefined });
    if (!runId) return withFile();
    return orIfGone(
      this.api.call(continueImport, { params: { runId }, query: { limit } }),
      withFile,
    );
  }

  private send(query: {
    commit?: 'true';
    limit?: number;
    renewCodes?: 'true';
  }): Promise<ImportResult> {
    const { kind, file } = this.current();
    const operation = kind === 'nurses' ? importNurses : importCustomers;
    return this.api.upload(operation, file, {
      query: { ...query, ...this.choices() },
    });
  }

  private async attempt(
    stageOnFailure: ImportStage,
    work: (isWanted: () => boolean) => Promise<void>,
  ): Promise<void> {
    const turn = ++this.turn;
    this.update({ failure: undefined });
    try {
      await work(() => turn === this.turn);
    } catch (failure) {
      if (!(failure instanceof ApiFailure)) reportError(failure);
      if (turn === this.turn) this.update({ failure, stage: stageOnFailure });
    }
  }

  private current(): ImportJob {
    const job = this.state();
    if (!job) throw new Error('No file is open.');
    return job;
  }

  private update(changes: Partial<ImportJob>): void {
    this.state.update((job) => job && { ...job, ...changes });
  }
}

function orIfGone<Answer>(
  answer: Promise<Answer>,
  instead: () => Promise<Answer>,
): Promise<Answer> {
  return answer.catch((failure: unknown) => {
    if (failure instanceof ApiFailure && failure.code === 'not_found') return instead();
    throw failure;
  });
}

/** A renewed code voids the one before it. */
function latestCodes(codes: readonly IssuedCode[]): IssuedCode[] {
  return [...new Map(codes.map((code) => [code.phone, code])).values()];
}

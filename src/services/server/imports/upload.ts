import type { ImportKind, ImportResult } from '#types/imports/import';
import type { Workbook } from '#lib/imports/workbook';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { useCase } from '../core/use-case';
import { commit } from './commit';
import { customerImporter } from './customers';
import type { Entry, Importer } from './importer';
import { findWithoutPassword, nurseImporter, renewCodes } from './nurses';
import { once } from './once';
import { openUpload, preview } from './preview';

const SAMPLE_SIZE = 20;

interface Options {
  kind: ImportKind;
  commit?: 'true' | 'false';
  limit?: number;
  isRepeat: boolean;
}

async function runImport<Item extends Entry>(
  context: Context,
  workbook: Workbook,
  importer: Importer<Item>,
  options: Options,
): Promise<{ result: ImportResult; known: Item[] }> {
  const { fresh, known } = await preview(context, workbook, importer);
  const taken = options.isRepeat ? [] : fresh.slice(0, options.limit);
  const isCommit = options.commit === 'true';
  const { created, codes } = isCommit
    ? await commit(context, importer, taken)
    : { created: taken.length, codes: [] };
  if (isCommit && created > 0) {
    const facts = { kind: options.kind, rows: created };
    await record(context, { action: 'imported', subjectId: 'company', facts });
  }

  const remaining = fresh.length - taken.length;
  const result = {
    created,
    skipped: workbook.rows.filter((row) => row.isGood).length - created - remaining,
    remaining,
    problems: [...workbook.problems, ...workbook.rows.flatMap((row) => row.problems)],
    sheets: workbook.layouts,
    sample: taken.slice(0, SAMPLE_SIZE).map((entry) => importer.sampleOf(entry)),
    codes,
    withoutPassword: 0,
  };
  return { result, known };
}

export const importCustomers = useCase('importCustomers', (context, input) =>
  once(context, 'importCustomers', input, async (isRepeat) => {
    const { query, file } = input;
    const workbook = await openUpload('customers', file, query.mapping);
    const options = { ...query, kind: 'customers', isRepeat } as const;
    return (await runImport(context, workbook, await customerImporter(context), options)).result;
  }),
);

export const importNurses = useCase('importNurses', (context, input) =>
  once(context, 'importNurses', input, async (isRepeat) => {
    const { query, file } = input;
    const workbook = await openUpload('nurses', file, query.mapping);
    const options = { ...query, kind: 'nurses', isRepeat } as const;
    const { result, known } = await runImport(
      context,
      workbook,
      await nurseImporter(context),
      options,
    );

    // Codes are never stored, so a list that was lost with its answer can only be made anew.
    const waiting = await findWithoutPassword(context, known);
    const isRenewal = query.commit === 'true' && query.renewCodes === 'true' && !isRepeat;
    const renewed = isRenewal ? await renewCodes(context, waiting) : [];
    return { ...result, codes: [...renewed, ...result.codes], withoutPassword: waiting.length };
  }),
);

import type { ImportKind, ImportResult } from '#types/imports/import';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { type Upload, useCase } from '../core/use-case';
import { customerImporter } from './customers';
import { releaseNotices } from './held-notices';
import type { Importer, Item } from './importer';
import { findWithoutPassword, nurseImporter, renewCodes } from './nurses';
import { once } from './once';
import { type Choices, openUpload } from './open-upload';
import { findRun, forgetRun, Run, runIdOf } from './run';

/** The next slice of a file this long, sent this soon, goes on without judging it again. */
const resumable = { rows: 1_000, withinMs: 30_000 };

interface Request {
  file: Upload;
  query: Choices & { commit?: 'true' | 'false'; limit?: number };
}

function isResumable(run: Run, now: number): boolean {
  return run.size >= resumable.rows && now - (run.writtenAt ?? -Infinity) <= resumable.withinMs;
}

async function judge<Ready extends Item>(
  context: Context,
  id: string,
  kind: ImportKind,
  importer: Importer<Ready>,
  { file, query }: Request,
): Promise<Run<Ready>> {
  forgetRun(id);
  const workbook = await openUpload(kind, file, query);
  const items = await importer.judge(context, workbook.rows);
  return new Run(context.actor.id, { id, kind, workbook, importer }, items);
}

/** A preview or, with `commit`, an import, for any kind of sheet. */
export async function runImport<Ready extends Item>(
  context: Context,
  kind: ImportKind,
  importer: Importer<Ready>,
  request: Request,
  isRepeat: boolean,
): Promise<ImportResult> {
  const { commit, limit, mapping, renewals } = request.query;
  const id = runIdOf(context, request.file.bytes, kind, mapping, renewals);
  const isWrite = commit === 'true' && !isRepeat;
  const earlier = isWrite ? findRun(context, id) : undefined;
  const run =
    earlier && isResumable(earlier, context.now)
      ? earlier
      : await judge(context, id, kind, importer, request);
  if (!isWrite) return run.preview(isRepeat ? 0 : limit);
  try {
    return await run.write(context, limit);
  } finally {
    // Whoever sends the file itself may never ask for the rest.
    await releaseNotices(context);
  }
}

export const importCustomers = useCase('importCustomers', (context, input) =>
  once(context, 'importCustomers', input, input.query.commit === 'true', async (isRepeat) =>
    runImport(context, 'customers', await customerImporter(context), input, isRepeat),
  ),
);

export const importNurses = useCase('importNurses', (context, input) => {
  const isCommit = input.query.commit === 'true';
  return once(context, 'importNurses', input, isCommit, async (isRepeat) => {
    const importer = await nurseImporter(context);
    const result = await runImport(context, 'nurses', importer, input, isRepeat);

    // Codes are never stored, so a list that was lost with its answer can only be made anew.
    const waiting = await findWithoutPassword(context, importer.known);
    const isRenewal = isCommit && input.query.renewCodes === 'true' && !isRepeat;
    const renewed = isRenewal ? await renewCodes(context, waiting) : [];
    return { ...result, codes: [...renewed, ...result.codes], withoutPassword: waiting.length };
  });
});

export const continueImport = useCase('continueImport', (context, input) =>
  once(context, 'continueImport', input, true, async (isRepeat) => {
    const run = found(findRun(context, input.params.runId));
    return isRepeat ? run.preview(0) : run.write(context, input.query.limit);
  }),
);

export const listImportRows = useCase('listImportRows', (context, { params, query }) =>
  Promise.resolve(found(findRun(context, params.runId)).find(query.q, query.offset)),
);

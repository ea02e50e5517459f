import { fileMessages } from '#shared/messages/spreadsheets/files';
import { useCase } from '../core/use-case';
import { recordExport } from '../exports/history';
import { sessionSheet } from '../exports/sessions';
import { loadNurses } from '../nurses/directory';
import { csvDownload, xlsxDownload } from '../spreadsheets/download';
import { summarySheets } from './summary-sheets';
import { tallyMonth, tallyNurse } from './tally';

export const getWorkReport = useCase('getWorkReport', async (context, { query }) => {
  const { db, actor } = context;
  const { month, format = 'json', language = actor.language } = query;
  if (format === 'json') return tallyMonth(db, month);

  await recordExport(context, { kind: 'work', format, month });
  const name = `${fileMessages[language].fileNames.work}-${month}`;
  const sessions = await sessionSheet(context, language, { month, withCare: false });
  if (format === 'csv') return csvDownload(name, sessions);
  const summaries = summarySheets(await tallyMonth(db, month), await loadNurses(db), language);
  return xlsxDownload(name, [...summaries, sessions]);
});

export const getNurseMonth = useCase('getNurseMonth', ({ db }, { query }) =>
  tallyNurse(db, query.month, query.nurseId ?? null),
);

export const getMyMonth = useCase('getMyMonth', async ({ db, actor }, { query }) => {
  const work = await tallyNurse(db, query.month, actor.id);
  return {
    ...work,
    sessions: work.sessions.map((session) => ({ ...session, customerName: null })),
  };
});

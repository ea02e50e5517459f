import { fileMessages } from '#shared/messages/spreadsheets/files';
import { dayOf } from '#lib/time/vietnam-time';
import { useCase } from '../core/use-case';
import { csvDownload, xlsxDownload } from '../spreadsheets/download';
import { customerSheet } from './customers';
import { recordExport } from './history';
import { nurseSheet } from './nurses';
import { sessionSheet } from './sessions';

export const exportRecords = useCase(
  'exportRecords',
  async (context, { params: { kind }, query }) => {
    const { format = 'xlsx', language = context.actor.language } = query;
    const month = kind === 'sessions' ? query.month : undefined;
    const sheet = await {
      customers: () => customerSheet(context, language),
      nurses: () => nurseSheet(context, language),
      sessions: () => sessionSheet(context, language, { month, withCare: true }),
    }[kind]();

    await recordExport(context, { kind, format, month });
    const name = `${fileMessages[language].fileNames[kind]}-${month ?? dayOf(context.now)}`;
    return format === 'csv' ? csvDownload(name, sheet) : xlsxDownload(name, [sheet]);
  },
);

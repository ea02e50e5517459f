import { dayOf } from '#lib/time/vietnam-time';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { record } from '../../core/history';
import { useCase } from '../../core/use-case';
import { csvDownload, xlsxDownload } from '../files/download';
import { customerSheet } from './customers';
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

    const facts = { kind, format, ...(month && { month }) };
    await record(context, { action: 'exported', subjectId: 'company', facts });
    const name = `${fileMessages[language].fileNames[kind]}-${month ?? dayOf(context.now)}`;
    return format === 'csv' ? csvDownload(name, sheet) : xlsxDownload(name, [sheet]);
  },
);

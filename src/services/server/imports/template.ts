import type { Language } from '#types/accounts/account';
import { type ImportKind, requiredFields, templateFields } from '#types/imports/import';
import { termMessages } from '#shared/messages/core/terms';
import { templateMessages } from '#shared/messages/imports/template';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { useCase } from '../core/use-case';
import { xlsxDownload } from '../spreadsheets/download';
import type { OutputSheet } from '../spreadsheets/output';

const guideWidths = [20, 10, 26, 110];

function guide(kind: ImportKind, language: Language): OutputSheet {
  const words = templateMessages[language];
  const services = Object.values(termMessages[language].shortServices).join(', ');
  const rows = templateFields[kind].map((field) => {
    const [example, how] = words.columns[field];
    return [
      columnMessages[language][field],
      requiredFields[kind].includes(field) ? fileMessages[language].yes : '',
      example,
      field === 'service' || field === 'skills' ? `${how} ${services}.` : how,
    ];
  });
  const headings = words.headers.map((title, index) => ({ title, width: guideWidths[index] }));
  return { name: words.sheet, headings, pages: [rows] };
}

export const getImportTemplate = useCase('getImportTemplate', ({ actor }, { params, query }) => {
  const { kind } = params;
  const { language = actor.language } = query;
  const { sheets, fileNames } = fileMessages[language];
  // Every column is text, or an Excel set to the United States would read 3/4 as March.
  const headings = templateFields[kind].map((field) => ({
    title: columnMessages[language][field],
    width: 20,
  }));
  return xlsxDownload(`${fileNames.template}-${fileNames[kind]}`, [
    { name: sheets[kind], headings, pages: [] },
    guide(kind, language),
  ]);
});

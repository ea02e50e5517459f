import type { Language } from '#types/accounts/account';
import { copyMessages } from '#shared/messages/privacy/copy';
import { type CustomerRecords, describeRecords } from '#lib/privacy/copy';
import { copyPageHtml } from '#lib/privacy/copy-page';
import { formatDay } from '#lib/text/format/dates';
import { formatPhone } from '#lib/text/format/numbers';
import type { Work } from '../core/context';

/** The page that a customer can read and print. `photos` says where it finds each, by its URL. */
export async function copyPageOf(
  { db, now }: Work,
  records: CustomerRecords & { otherRecordsWithPhone: number },
  photos: ReadonlyMap<string, string>,
  language: Language,
): Promise<Buffer> {
  const words = copyMessages[language];
  const { name, officePhone } = await db
    .selectFrom('company')
    .select(['name', 'officePhone'])
    .executeTakeFirstOrThrow();
  const html = copyPageHtml({
    language,
    photos,
    title: words.title(records.customer.motherName),
    opening: [words.issued(name, formatDay(now, language, 'date'))],
    sections: describeRecords(records, language),
    closing: [
      records.otherRecordsWithPhone > 0 ? words.otherRecord : '',
      words.rest,
      officePhone && words.questions(formatPhone(officePhone)),
    ].filter(Boolean),
  });
  return Buffer.from(html);
}

import type { Updateable } from 'kysely';
import { searchTextOf } from '#lib/text/search';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { found, Refusal, refuseIfStale } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { insertCustomer } from '../customers/write';
import type { Tables } from '../database/tables';
import type { EnquiryRow } from '../database/tables/enquiries';
import { addEntry } from '../office-log/log';
import { readEnquiry } from './read';

// An enquiry leaves nothing in the history, so that erasing its row erases all of it.

async function lockEnquiry({ db }: Work, id: string): Promise<EnquiryRow> {
  const row = db.selectFrom('enquiries').selectAll().where('id', '=', id).forUpdate();
  return found(await row.executeTakeFirst());
}

async function save(
  { db }: Work,
  { id, version }: EnquiryRow,
  changes: Updateable<Tables['enquiries']>,
): Promise<string> {
  await db
    .updateTable('enquiries')
    .set({ ...changes, version: version + 1 })
    .where('id', '=', id)
    .execute();
  return id;
}

export const addEnquiry = command('addEnquiry', {
  async run({ db, now }, { body }) {
    const id = newId();
    const searchText = searchTextOf(body.motherName, body.phone);
    await db
      .insertInto('enquiries')
      .values({ ...body, id, searchText, createdAt: now })
      .execute();
    return id;
  },
  answer: readEnquiry,
});

export const updateEnquiry = command('updateEnquiry', {
  async run(context, { params, body: { version, ...changes } }) {
    const enquiry = await lockEnquiry(context, params.id);
    if (enquiry.closedAt !== null) throw new Refusal('wrong_status');
    refuseIfStale(version, enquiry);
    const { motherName, phone } = { ...enquiry, ...changes };
    return save(context, enquiry, { ...changes, searchText: searchTextOf(motherName, phone) });
  },
  answer: readEnquiry,
});

export const closeEnquiry = command('closeEnquiry', {
  async run(context, { params, body }) {
    const enquiry = await lockEnquiry(context, params.id);
    if (enquiry.closedAt !== null) throw new Refusal('wrong_status');
    return save(context, enquiry, { closedAt: context.now, closeReason: body.reason });
  },
  answer: readEnquiry,
});

export const reopenEnquiry = command('reopenEnquiry', {
  async run(context, { params }) {
    const enquiry = await lockEnquiry(context, params.id);
    return save(context, enquiry, { closedAt: null, closeReason: null });
  },
  answer: readEnquiry,
});

/** Its source goes into the customer's history and its note into the office's log. */
export const convertEnquiry = command('convertEnquiry', {
  async run(context, { params, body }) {
    const { id, source, note } = await lockEnquiry(context, params.id);
    const customerId = await insertCustomer(context, body);
    await context.db.deleteFrom('enquiries').where('id', '=', id).execute();
    await record(context, {
      action: 'enquiry_converted',
      subjectId: customerId,
      facts: source ? { source } : undefined,
    });
    if (note) await addEntry(context, { kind: 'customer', id: customerId }, { text: note });
    return customerId;
  },
  answer: readCustomer,
});

import { expect, test } from 'vitest';
import { leftOutOfBackups } from '#services/server/backup/backup';
import { connect } from '#services/server/database/database';
import { migrate } from '#services/server/database/migrate';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

// A new table that refers to a customer or a nurse fails here, until export, erasure, merging and
// backup handle it or it is listed below with the reason why they need not.

const CUSTOMER_LINK = /^(?:\w*[cC]ustomerId|\w*[sS]essionId|\w*[pP]ackageId|subjectId|ownerId)$/;
/** A session, package or photo keeps its id in a merge, so only these links need carrying. */
const DIRECT_LINK = /^(?:\w*[cC]ustomerId|subjectId)$/;
const NURSE_LINK = /^(?:\w*[nN]urseId|userId|uploaderId|actorId|claimedBy|subjectId|ownerId)$/;

const notExported = {
  formerPaymentCodes: 'a code that says nothing of her',
  payAdjustments: 'part of a nurse’s pay',
  keptVisits: 'two ids',
  misfits: 'an id and a code',
  sessionChanges: 'ids and times',
  reportedIssues: 'ids and a time; the text is its session’s',
  photos: 'the files are exported, by the ids on their records',
};
const notErasedWithCustomer = {
  formerPaymentCodes: 'a code that says nothing of her',
  payAdjustments: 'part of a nurse’s pay',
  keptVisits: 'two ids',
  misfits: 'an id and a code',
  sessionChanges: 'ids and times',
  offers: 'ids, times and a status',
};
const notErasedWithNurse = {
  payments: 'part of a customer’s record',
  payMarks: 'an id and a month',
  payRates: 'amounts and dates',
  payslips: 'amounts and dates',
  alerts: 'part of a customer’s record',
  heldReports: 'part of a customer’s record',
  offers: 'part of a customer’s record',
  sessions: 'part of a customer’s record',
};
const notBackedUp = { tokens: 'a restore must sign everyone out' };

async function tablesLinkedBy(db, link) {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ columns }) => columns.some(({ name }) => link.test(name)))
    .map(({ name }) => name);
}

/** A company with one finished customer, which notes the SQL of each statement. */
async function watchedCompany() {
  const statements = [];
  const db = connect({ sqliteFile: ':memory:' });
  await migrate(db);
  const watched = db.withPlugin({
    transformQuery({ node, queryId }) {
      statements.push(db.getExecutor().compileQuery(node, queryId).sql);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const server = await company({ services: { db: watched } });
  const nurse = await server.addNurse();
  const customer = await server.addCustomer({ nurse, sessions: [newSession('09:00')] });
  await server.doSession(nurse, customer.sessions[0]);
  await server.coordinator.call('deactivateNurse', { params: nurse });

  async function missedBy(operation, params, link, verb, body) {
    statements.length = 0;
    await server.coordinator.call(operation, { params, body });
    const isHandled = (table) =>
      statements.some((text) => new RegExp(`(?:${verb}) "${table}"`).test(text));
    return (await tablesLinkedBy(db, link)).filter((table) => !isHandled(table)).sort();
  }
  return { ...server, db, nurse, customer, missedBy };
}

const namesIn = (reasons) => Object.keys(reasons).sort();
const ERASING = '^update|^delete from';

test('a customer’s export reads every table that refers to her', async () => {
  const { customer, missedBy } = await watchedCompany();

  expect(await missedBy('exportFamily', customer, CUSTOMER_LINK, 'from|join')).toEqual(
    namesIn(notExported),
  );
});

test('a customer’s erasure reaches every table that refers to her', async () => {
  const { customer, missedBy } = await watchedCompany();

  expect(await missedBy('eraseFamily', customer, CUSTOMER_LINK, ERASING)).toEqual(
    namesIn(notErasedWithCustomer),
  );
});

test('a merge carries every table that refers to a customer', async () => {
  const { customer, addCustomer, missedBy } = await watchedCompany();
  const [kept, body] = [await addCustomer(), { otherId: customer.id }];

  expect(await missedBy('mergeCustomers', kept, DIRECT_LINK, '^update', body)).toEqual([]);
});

test('a nurse’s erasure reaches every table that refers to her', async () => {
  const { nurse, missedBy } = await watchedCompany();

  expect(await missedBy('eraseNurse', nurse, NURSE_LINK, ERASING)).toEqual(
    namesIn(notErasedWithNurse),
  );
});

test('a backup leaves out no table that refers to a customer or a nurse', async () => {
  const { db } = await watchedCompany();
  const linked = [
    ...(await tablesLinkedBy(db, CUSTOMER_LINK)),
    ...(await tablesLinkedBy(db, NURSE_LINK)),
  ];

  expect(leftOutOfBackups.filter((table) => linked.includes(table)).sort()).toEqual(
    namesIn(notBackedUp),
  );
});

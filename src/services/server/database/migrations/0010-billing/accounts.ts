import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function addPrices(db: Db): Promise<void> {
  await createTable(db, 'servicePrices', {
    service: 'text primary key',
    price: 'bigint not null',
    per: 'text not null',
  });
  const packages = db.schema.alterTable('packages');
  await packages.addColumn('price', 'bigint').execute();
  await packages.addColumn('pricedCount', 'integer').execute();
  await packages.addColumn('priceNote', 'text').execute();
  await db.schema.alterTable('sessions').addColumn('forgiven', 'integer').execute();
}

export async function addAccounts(db: Db): Promise<void> {
  await createTable(db, 'companyBankAccounts', {
    number: 'integer primary key',
    bankBin: 'text not null',
    bankAccount: 'text not null',
    holder: 'text',
    setBy: 'text not null references users (id)',
    setAt: 'bigint not null',
  });

  const recorded = {
    amount: 'bigint not null',
    note: 'text',
    recordedBy: 'text references users (id)',
    recordedAt: 'bigint not null',
    voidedBy: 'text references users (id)',
    voidedAt: 'bigint',
    voidReason: 'text',
  };
  await createTable(db, 'payments', {
    id: 'text primary key',
    customerId: 'text not null references customers (id)',
    kind: 'text not null',
    method: 'text',
    paidAt: 'bigint not null',
    shares: 'text not null',
    nurseId: 'text references users (id)',
    sessionId: 'text',
    ...recorded,
  });
  await createIndex(db, 'payments', ['customerId']);
  await createIndex(db, 'payments', ['paidAt', 'id']);
  await createIndex(db, 'payments', ['nurseId', 'recordedAt'], { where: '"nurseId" is not null' });

  await createTable(db, 'handIns', {
    id: 'text primary key',
    nurseId: 'text not null references users (id)',
    ...recorded,
  });
  await createIndex(db, 'handIns', ['nurseId']);

  await createTable(db, 'formerPaymentCodes', {
    code: 'text not null',
    customerId: 'text not null references customers (id)',
  });
  await createIndex(db, 'formerPaymentCodes', ['customerId']);

  const customers = db.schema.alterTable('customers');
  for (const column of ['balance', 'balanceSince', 'collectAmount'])
    await customers.addColumn(column, 'bigint').execute();
  await customers.addColumn('collectAt', 'text').execute();
  await createIndex(db, 'customers', ['balance', 'id'], { where: 'balance is not null' });
  await createIndex(db, 'customers', ['balanceSince', 'id', 'balance'], { where: 'balance > 0' });

  const nurses = db.schema.alterTable('nurses');
  await nurses.addColumn('cashInHand', 'bigint').execute();
  await nurses.addColumn('cashSince', 'bigint').execute();
}

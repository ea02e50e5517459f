import type { NamedPackage, NewNamedPackage } from '#types/packages/named-package';
import { changesBetween } from '#lib/core/changes';
import { partErrors } from '#lib/packages/parts';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { mapPage, paginate } from '../core/paging';
import { found, Refusal, refuseIfInvalid, refuseIfStale } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { fromJson, toJson } from '../database/columns';
import type { NamedPackageRow } from '../database/tables/packages';

function toNamedPackage({ id, name, parts, version }: NamedPackageRow): NamedPackage {
  return { id, name, parts: fromJson(parts), version };
}

async function readNamedPackage({ db }: Work, id: string): Promise<NamedPackage> {
  const row = db.selectFrom('namedPackages').selectAll().where('id', '=', id);
  return toNamedPackage(found(await row.executeTakeFirst()));
}

/** The company's one row makes two coordinators who edit the list take turns. */
async function lockList({ db }: Work): Promise<void> {
  await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
}

async function refuseIfUnfit({ db }: Work, id: string, wanted: NewNamedPackage): Promise<void> {
  refuseIfInvalid(partErrors(wanted.parts));
  const others = await db
    .selectFrom('namedPackages')
    .select('name')
    .where('id', '<>', id)
    .execute();
  if (others.some(({ name }) => name.toLowerCase() === wanted.name.toLowerCase()))
    throw new Refusal('duplicate');
}

export const listNamedPackages = useCase('listNamedPackages', async ({ db }, { query }) => {
  const oldestFirst = { by: 'createdAt', type: 'number', id: 'id' } as const;
  const page = await paginate(db.selectFrom('namedPackages').selectAll(), oldestFirst, query);
  return mapPage(page, toNamedPackage);
});

export const addNamedPackage = command('addNamedPackage', {
  async run(context, { body }) {
    const { name, parts } = body;
    const id = newId();
    await lockList(context);
    await refuseIfUnfit(context, id, body);
    await context.db
      .insertInto('namedPackages')
      .values({ id, name, parts: toJson(parts), createdAt: context.now })
      .execute();
    await record(context, { action: 'named_package_added', subjectId: 'company', facts: { name } });
    return id;
  },
  answer: readNamedPackage,
});

export const updateNamedPackage = command('updateNamedPackage', {
  async run(context, { params: { id }, body: { version, ...wanted } }) {
    await lockList(context);
    const before = await readNamedPackage(context, id);
    refuseIfStale(version, before);
    const after = { ...before, ...wanted };
    await refuseIfUnfit(context, id, after);
    await context.db
      .updateTable('namedPackages')
      .set({ name: after.name, parts: toJson(after.parts), version: before.version + 1 })
      .where('id', '=', id)
      .execute();
    await record(context, {
      action: 'named_package_edited',
      subjectId: 'company',
      facts: { name: before.name },
      changes: changesBetween(before, after),
    });
    return id;
  },
  answer: readNamedPackage,
});

export const removeNamedPackage = command('removeNamedPackage', {
  async run(context, { params: { id } }) {
    const removal = context.db.deleteFrom('namedPackages').where('id', '=', id).returning('name');
    const facts = found(await removal.executeTakeFirst());
    await record(context, { action: 'named_package_removed', subjectId: 'company', facts });
    return id;
  },
});

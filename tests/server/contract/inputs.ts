import fc from 'fast-check';
import * as z from 'zod/mini';
import { addDays } from '#lib/time/vietnam-time';
import { tableNames } from '#services/server/database/snapshot';
import { createDemo } from '#services/server/demo/demo';
import { emptyServer } from '#tests/support/fixture';
import { at } from '#tests/support/server';

/** The sample company, which has a record of every kind, and a few ids from each table. */
export async function sampleWorld() {
  const server = await emptyServer({ now: at('10:00') });
  const accounts = await createDemo(server.services, { nurses: 8, customers: 26 });
  const ids = [];
  for (const table of await tableNames(server.db)) {
    const rows = await server.db.selectFrom(table).selectAll().execute();
    const uuids = rows
      .map((row) => row.id ?? row.userId)
      .filter((id) => z.uuid().safeParse(id).success);
    ids.push(...uuids.slice(0, 2), ...uuids.slice(-2));
  }
  async function signInAs(role) {
    const { phone } = accounts.find((account) => account.role === role);
    return server.as(
      (
        await server.db
          .selectFrom('users')
          .select('id')
          .where('phone', '=', phone)
          .executeTakeFirst()
      ).id,
    );
  }
  return { ...server, ids: [...new Set(ids)], signInAs };
}

const days = fc.integer({ min: -3, max: 20 }).map((offset) => addDays('2027-01-05', offset));

function stringOf(schema, ids) {
  if (schema.format === 'uuid') return fc.constantFrom(...ids);
  if (schema.format === 'date') return days;
  if (schema.format === 'date-time') return days.map((day) => at(`${day} 21:00`));
  if (!schema.pattern)
    return fc.string({
      minLength: Math.max(1, schema.minLength ?? 1),
      maxLength: Math.min(20, schema.maxLength ?? 20),
    });
  const pattern = new RegExp(schema.pattern);
  const usual = ['770', '79', '2027-01', '09:00'].filter((value) => pattern.test(value));
  return usual.length > 0 ? fc.constantFrom(...usual) : fc.stringMatching(pattern);
}

/** Values that fit a JSON schema. `spoil` may swap any part for something else. */
function valueOf(schema, ids, spoil) {
  const of = (part) => spoil(valueOf(part, ids, spoil));
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(of));
  if (schema.allOf)
    return fc.tuple(...schema.allOf.map(of)).map((parts) => Object.assign({}, ...parts));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const range = {
    min: Math.max(schema.minimum ?? 0, -1e6),
    max: Math.min(schema.maximum ?? 50, 1e6),
  };
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [key, of(part)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(of(schema.items ?? {}), { minLength: schema.minItems ?? 0, maxLength: 3 });
    case 'string':
      return stringOf(schema, ids);
    case 'integer':
    case 'number':
      return fc.integer({ min: Math.ceil(range.min), max: Math.floor(range.max) });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

const nasty = fc.oneof(
  fc.constantFrom(
    null,
    '',
    ' ',
    '\0',
    '\ud800',
    "'; drop table users; --",
    '%',
    '__proto__',
    'constructor',
    true,
    [],
    {},
    [[]],
  ),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308, '1e999', 'x'.repeat(6_000)),
  fc.constantFrom(
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    '1900-01-01',
    '2200-12-31',
    '0001-01-01T00:00:00Z',
    '1900-01-01T00:00:00Z',
    '2200-12-31T23:59:59Z',
    '9999-99',
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function partsOf(operation, ids, spoil) {
  const parts = ['params', 'query', 'body'].filter((part) => operation[part]);
  return fc.record(
    Object.fromEntries(
      parts.map((part) => {
        const schema = z.toJSONSchema(operation[part], { io: 'input', unrepresentable: 'any' });
        return [part, valueOf(schema, ids, part === 'params' ? (value) => value : spoil)];
      }),
    ),
  );
}

/** A request that passes the operation's validation. */
export function validRequest(operation, ids) {
  const isValid = (request) =>
    Object.entries(request).every(([part, value]) => operation[part].safeParse(value).success);
  const requests = requestsFor(operation, ids);
  return fc.sample(requests, 3).find(isValid) ?? fc.sample(requests, 200).find(isValid);
}

/** Requests that are mostly right, with here and there a value from hell. */
export function spoiledRequests(operation, ids, count) {
  const spoil = (value) =>
    fc.oneof({ arbitrary: value, weight: 7 }, { arbitrary: nasty, weight: 1 });
  const requests = fc.record({
    parts: partsOf(operation, ids, spoil),
    file: fc.uint8Array({ maxLength: 200 }),
  });
  return fc
    .sample(requests, count)
    .map(({ parts, file }) => ({ ...parts, ...(operation.uploadBytes && { file }) }));
}

/** Requests whose every value fits its own schema, with ids from `ids`. */
export function requestsFor(operation, ids) {
  return partsOf(operation, ids, (value) => value);
}

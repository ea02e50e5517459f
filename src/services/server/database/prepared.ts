import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Db, isPostgres } from './database';
import { Pipeline } from './dialects/pipeline';

const FORMS_KEPT = 100;

type Slot<Value> = [Value] extends [boolean | readonly unknown[]]
  ? Value
  : Value | Expression<Exclude<Value, undefined>>;

/** Values as a query's builder sees them: it can place them, and cannot compute with them. */
export type Slots<Values> = { [Name in keyof Values]: Slot<Values[Name]> };

export interface BoundQuery<Row> extends Compilable<Row> {
  execute: () => Promise<Row[]>;
}

/** Stands among a compiled query's parameters for a value, or for an item of a list. */
class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For the few queries that run on nearly every request, where building the SQL costs more than
 * running it. `build` runs once for each form: each `variant`, each choice of flags and of values
 * left undefined, and each list being empty, single or longer.
 */
export function prepared<Values extends object, Row, Variant = void>(
  build: (db: Db, values: Slots<Values>, variant: Variant) => Compilable<Row>,
): (db: Db, values: Values, variant: Variant) => BoundQuery<Row> {
  const forms = new LRUCache<string, CompiledQuery<Row>>({ max: FORMS_KEPT });

  return (db, values, variant) => {
    const key = `${isPostgres(db)} ${String(variant)}${formOf(values)}`;
    let form = forms.get(key);
    if (!form) {
      form = build(db, slotsFor(values), variant).compile();
      forms.set(key, form);
    }

    const parameters = form.parameters.map((parameter) => valueOf(parameter, values));
    const query = { sql: form.sql, query: form.query, queryId: form.queryId, parameters };
    return { compile: () => query, execute: async () => (await db.executeQuery<Row>(query)).rows };
  };
}

function formOf(values: object): string {
  let form = '';
  for (const name in values) {
    const value: unknown = values[name as keyof object];
    if (value === undefined) continue;
    form += ` ${name}`;
    if (typeof value === 'boolean') form += `=${value}`;
    else if (Array.isArray(value)) form += `#${Math.min(value.length, 2)}`;
  }
  return form;
}

function slotsFor<Values extends object>(values: Values): Slots<Values> {
  const slots = Object.entries(values).map(([name, value]: [string, unknown]) => {
    if (value === undefined || typeof value === 'boolean') return [name, value];
    const placeholder = new Placeholder(name);
    if (Array.isArray(value)) return [name, value.slice(0, 2).map(() => placeholder)];
    return [name, sql.val(placeholder)];
  });
  return Object.fromEntries(slots) as Slots<Values>;
}

/** The dialects send a list as one parameter, but for PostgreSQL's list of one. */
function valueOf(parameter: unknown, values: object): unknown {
  const isList = Array.isArray(parameter);
  const placeholder: unknown = isList ? parameter[0] : parameter;
  if (!(placeholder instanceof Placeholder)) return parameter;
  const value: unknown = values[placeholder.name as keyof object];
  return Array.isArray(value) && !isList ? value[0] : value;
}

type RowsOf<Queries> = {
  [Index in keyof Queries]: Queries[Index] extends Compilable<infer Row> ? Row[] : never;
};

/** Runs queries in order, and on PostgreSQL in one round trip. */
export function executeTogether<Queries extends Compilable[]>(
  db: Db,
  ...queries: Queries
): Promise<RowsOf<Queries>> {
  const compiled = queries.map((query) => query.compile());
  return db.getExecutor().provideConnection(async (connection) => {
    if (connection instanceof Pipeline) return connection.executeTogether(compiled);
    const rows = [];
    for (const query of compiled) rows.push((await connection.executeQuery(query)).rows);
    return rows;
  }) as Promise<RowsOf<Queries>>;
}

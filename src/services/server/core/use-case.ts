import type { Readable } from 'node:stream';
import * as contract from '#types/contract/index';
import type { InputOf, ResponseOf } from '#types/contract/operation';
import { isUniqueViolation } from '../database/errors';
import { refuseIfMigratedPast } from '../database/migrate';
import { inTransaction } from '../database/transaction';
import type { Context, PublicContext } from './context';
import { findEarlierResult, type Intent, intentOf, rememberResult } from './idempotency';
import { Refusal } from './refusal';

export type Contract = typeof contract;
export type OperationName = keyof Contract;

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** A file as an answer. With a `fileName` the browser saves it. */
export class Download {
  constructor(
    readonly contentType: string,
    readonly body: Buffer | Readable,
    readonly fileName?: string,
  ) {}
}

type ContextFor<Name extends OperationName> = Contract[Name] extends { roles: 'public' }
  ? PublicContext
  : Context;

type Input<Name extends OperationName> = InputOf<Contract[Name]> &
  (Contract[Name] extends { uploadBytes: number } ? { file: Upload } : unknown);

type Answer<Name extends OperationName> = Contract[Name] extends { download: true }
  ? ResponseOf<Contract[Name]> | Download
  : ResponseOf<Contract[Name]>;

export type UseCase<Name extends OperationName> = (
  context: ContextFor<Name>,
  input: Input<Name>,
) => Promise<Answer<Name> | undefined>;

export type UseCases = { [Name in OperationName]: UseCase<Name> };

/** A read, or a write that manages its own transactions. The name gives the types. */
export function useCase<Name extends OperationName>(
  name: Name,
  run: (context: ContextFor<Name>, input: Input<Name>) => Promise<Answer<Name>>,
): UseCase<Name> {
  if (contract[name].method === 'GET') return run;
  return async (context, input) => {
    await refuseIfMigratedPast(context.db);
    return run(context, input);
  };
}

interface Command<Name extends OperationName, Prepared> {
  /** Slow work that must not hold locks, such as hashing or re-encoding a photo. */
  prepare?: (context: Context, input: Input<Name>) => Promise<Prepared>;
  /** The transaction. It gives the id of what it made or changed, with the answer if it has it. */
  run: (
    context: Context,
    input: Input<Name>,
    prepared: Prepared,
  ) => Promise<string | { id: string; answer: Answer<Name> }>;
  /** Reads the present record, after the commit or when the request is repeated. */
  answer?: (context: Context, id: string, input: Input<Name>) => Promise<Answer<Name>>;
}

/** A write: one transaction, done at most once for each idempotency key. */
export function command<Name extends OperationName, Prepared = undefined>(
  name: Name,
  { prepare, run, answer }: Command<Name, Prepared>,
): (context: Context, input: Input<Name>) => Promise<Answer<Name> | undefined> {
  async function write(
    context: Context,
    input: Input<Name>,
    intent: Intent | null,
  ): ReturnType<typeof run> {
    try {
      if (prepare) await refuseIfMigratedPast(context.db);
      const prepared = (await prepare?.(context, input)) as Prepared;
      return await inTransaction(context.db, async (db) => {
        const result = await run({ ...context, db }, input, prepared);
        if (intent)
          await rememberResult(
            { ...context, db },
            intent,
            typeof result === 'string' ? result : result.id,
          );
        return result;
      });
    } catch (error) {
      // A repeat is always refused, by a rule or by its key, so first attempts need no look-up.
      const wasRefused = error instanceof Refusal || isUniqueViolation(error);
      const earlierId = intent && wasRefused && (await findEarlierResult(context.db, intent));
      if (earlierId) return earlierId;
      throw error;
    }
  }

  return async (context, input) => {
    const result = await write(context, input, intentOf(context, name, input));
    if (typeof result !== 'string') return result.answer;
    return answer?.(context, result, input).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'not_found') return undefined;
      throw error;
    });
  };
}

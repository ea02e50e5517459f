import type { Command, QueuedPhoto } from '#types/agenda/command';
import { attachHeldPhoto, holdReport } from '#types/contract/sessions/held-reports';
import { uploadPhoto } from '#types/contract/photos';
import {
  attachSessionPhoto,
  completeSession,
  missSession,
  startSession,
} from '#types/contract/sessions/sessions';
import type { ProblemCode } from '#types/problem';
import type { ApiClient } from '../api/api-client';
import { ApiFailure } from '../api/api-failure';

/** Sends one nurse's commands. Whatever means "try later", a 401 included, is thrown. */
export class Delivery {
  constructor(
    private readonly api: ApiClient,
    private readonly token: string,
  ) {}

  /**
   * A report and its holding share one idempotency key, so the server takes at most one of them,
   * however late a copy of either arrives.
   */
  async send(command: Command): Promise<Pick<Command, 'stage' | 'refusal'>> {
    const refusal = await refusalOf(this.apply(command));
    if (!refusal) return { stage: 'applied', refusal };
    if (command.kind === 'start') return { stage: 'refused', refusal };

    const holdRefusal = await refusalOf(this.hold(command));
    if (!holdRefusal) return { stage: 'held', refusal };
    if (holdRefusal === 'key_reused') return { stage: 'applied', refusal: null };
    return { stage: 'stuck', refusal: holdRefusal };
  }

  /** The photo's next state after uploading it. */
  async upload({ key, visit }: Command, file: Blob | null): Promise<Partial<QueuedPhoto>> {
    if (!file) return { stage: 'refused', kept: false };
    const query = { sessionId: visit.id };
    const upload = this.api.upload(uploadPhoto, file, { query }, this.keyed(`${key}-photo`));
    return (await refusalOf(upload)) ? { stage: 'refused' } : { url: (await upload).url };
  }

  /** The photo's next state after attaching it to its report. */
  async attach({ key, visit, stage }: Command, photoUrl: string): Promise<Partial<QueuedPhoto>> {
    const params = { id: visit.id };
    const options = this.keyed(`${key}-attach`);
    const refusal = await refusalOf(
      stage === 'held'
        ? this.api.call(attachHeldPhoto, { params, body: { photoUrl, reportKey: key } }, options)
        : this.api.call(attachSessionPhoto, { params, body: { photoUrl } }, options),
    );
    return { stage: refusal ? 'refused' : 'attached' };
  }

  private apply(command: Command): Promise<unknown> {
    const params = { id: command.visit.id };
    const tap = { occurredAt: command.occurredAt, startAt: command.visit.startAt };
    const options = this.keyed(command.key);
    switch (command.kind) {
      case 'start':
        return this.api.call(startSession, { params, body: tap }, options);
      case 'complete':
        return this.api.call(
          completeSession,
          { params, body: { ...command.outcome, ...tap } },
          options,
        );
      case 'miss':
        return this.api.call(
          missSession,
          { params, body: { missedReason: command.missedReason, ...tap } },
          options,
        );
    }
  }

  private hold(command: Exclude<Command, { kind: 'start' }>): Promise<unknown> {
    const { id, customerId, startAt, startedAt } = command.visit;
    const report =
      command.kind === 'complete' ? command.outcome : { missedReason: command.missedReason };
    const body = { ...report, occurredAt: command.occurredAt, customerId, startAt, startedAt };
    return this.api.call(holdReport, { params: { id }, body }, this.keyed(command.key));
  }

  private keyed(idempotencyKey: string): { idempotencyKey: string; token: string } {
    return { idempotencyKey, token: this.token };
  }
}

/** The code of a refusal for good, or null on success. */
async function refusalOf(request: Promise<unknown>): Promise<ProblemCode | null> {
  try {
    await request;
    return null;
  } catch (error) {
    const code = error instanceof ApiFailure && error.kind === 'refused' ? error.code : undefined;
    // `malformed` is also what a body that was cut off on the way gets.
    if (!code || code === 'unauthenticated' || code === 'malformed') throw error;
    return code;
  }
}

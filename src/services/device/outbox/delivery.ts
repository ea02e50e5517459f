import { attachSessionPhoto } from '#types/contract/care';
import { attachHeldPhoto, holdReport } from '#types/contract/held-reports';
import { uploadPhoto } from '#types/contract/photos';
import type { ProblemCode } from '#types/core/problem';
import type { RefusedReport } from '#types/held-reports/held-report';
import type { OutboxEntry, QueuedPhoto } from '#types/outbox/entry';
import type { ApiClient } from '../api/api-client';
import { ApiFailure } from '../api/api-failure';
import { routeOf } from './routes';

/** Sends one nurse's entries. Whatever means "try later", a 401 included, is thrown. */
export class Delivery {
  constructor(
    private readonly api: ApiClient,
    private readonly token: string,
  ) {}

  /**
   * A report and its holding share one idempotency key, so the server takes at most one of them,
   * however late a copy of either arrives.
   */
  async send(entry: OutboxEntry): Promise<Pick<OutboxEntry, 'stage' | 'refusal'>> {
    const route = routeOf(entry);
    const refusal = await refusalOf(route.send(this.api, this.keyed(entry.key)));
    if (!refusal) return { stage: 'applied', refusal };
    if (!route.held) return { stage: 'refused', refusal };

    const holdRefusal = await refusalOf(this.hold(entry, route.held)).catch(waitIfBacklogged);
    if (!holdRefusal) return { stage: 'held', refusal };
    if (holdRefusal === 'key_reused') return { stage: 'applied', refusal: null };
    return { stage: 'stuck', refusal: holdRefusal };
  }

  /** The photo's next state after uploading it. */
  async upload(
    { key, visit: session }: OutboxEntry,
    file: Blob | null,
  ): Promise<Partial<QueuedPhoto>> {
    if (!file) return { stage: 'refused', kept: false };
    const query = { sessionId: session.id };
    const upload = this.api.upload(uploadPhoto, file, { query }, this.keyed(`${key}-photo`));
    return (await refusalOf(upload)) ? { stage: 'refused' } : { url: (await upload).url };
  }

  /** The photo's next state after attaching it to its report. */
  async attach(
    { key, visit: session, stage }: OutboxEntry,
    photoUrl: string,
  ): Promise<Partial<QueuedPhoto>> {
    const params = { id: session.id };
    const options = this.keyed(`${key}-attach`);
    const refusal = await refusalOf(
      stage === 'held'
        ? this.api.call(attachHeldPhoto, { params, body: { photoUrl, reportKey: key } }, options)
        : this.api.call(attachSessionPhoto, { params, body: { photoUrl } }, options),
    );
    return { stage: refusal ? 'refused' : 'attached' };
  }

  private hold({ key, visit: session }: OutboxEntry, report: RefusedReport): Promise<unknown> {
    const { id, customerId, startedAt } = session;
    const body = { ...report, customerId, startedAt };
    return this.api.call(holdReport, { params: { id }, body }, this.keyed(key));
  }

  private keyed(idempotencyKey: string): { idempotencyKey: string; token: string } {
    return { idempotencyKey, token: this.token };
  }
}

/** The office must decide some of her reports first. An urgent one behind this must not wait too. */
function waitIfBacklogged(error: unknown): ProblemCode {
  const problem = error instanceof ApiFailure ? error.problem : undefined;
  if (problem?.code === 'too_many_requests' && problem.errors) return problem.code;
  throw error;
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

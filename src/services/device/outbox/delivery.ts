import { attachSessionPhoto } from '#types/contract/care';
import { attachHeldPhoto, holdReport } from '#types/contract/held-reports';
import { uploadPhoto } from '#types/contract/photos';
import { getSession } from '#types/contract/sessions';
import type { ProblemCode } from '#types/core/problem';
import type { RefusedReport } from '#types/held-reports/held-report';
import type { OutboxEntry, QueuedPhoto } from '#types/outbox/entry';
import { endsSession } from '#lib/outbox/kinds';
import { recordedIn, saysTheSame } from '#lib/outbox/last-true';
import type { ApiClient } from '../api/api-client';
import { ApiFailure } from '../api/api-failure';
import type { Author } from './phone';
import { correctionRouteOf, type Route, routeOf } from './routes';

type Result = Pick<OutboxEntry, 'stage' | 'refusal'>;

/** Sends one nurse's entries. Whatever means "try later", a 401 included, is thrown. */
export class Delivery {
  constructor(
    private readonly api: ApiClient,
    private readonly author: Author,
  ) {}

  async send(entry: OutboxEntry): Promise<Result> {
    const { corrected, wasHeld } = entry;
    const lastTrue = { ...entry, ...corrected };
    const result = await this.sendOrHold(lastTrue, routeOf(lastTrue), wasHeld);
    if (corrected && result.stage !== 'stuck') await this.correctAgain(entry);
    return result;
  }

  /**
   * A report and its holding share one idempotency key, so the server takes at most one of them,
   * however late a copy of either arrives.
   */
  private async sendOrHold(entry: OutboxEntry, route: Route, wasHeld = false): Promise<Result> {
    const refusal = wasHeld
      ? (entry.refusal ?? 'wrong_status')
      : await refusalOf(route.send(this.api, this.keyed(entry.key)));
    if (!refusal) return { stage: 'applied', refusal };
    if (!route.held) return { stage: route.insists ? 'stuck' : 'refused', refusal };

    const holdRefusal = await refusalOf(this.hold(entry, route.held)).catch(waitIfBacklogged);
    if (!holdRefusal) return { stage: 'held', refusal };
    if (holdRefusal !== 'key_reused') return { stage: 'stuck', refusal: holdRefusal };
    return wasHeld ? { stage: 'held', refusal } : { stage: 'applied', refusal: null };
  }

  /** A backup may have the report as it was before its correction. */
  private async correctAgain(entry: OutboxEntry): Promise<void> {
    const { key, epoch, corrected, visit: seen } = entry;
    if (!corrected || !endsSession(entry)) return;
    const { id: nurseId, token } = this.author;
    const reading = this.api.call(getSession, { params: { id: seen.id } }, { token });
    const recorded = !(await refusalOf(reading)) && recordedIn(await reading, entry, nurseId);
    if (!recorded || saysTheSame(recorded, corrected)) return;
    await this.sendOrHold(
      { ...entry, key: `${key}-${epoch}` },
      correctionRouteOf(entry, corrected),
    );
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
    const { id, customerId, startedAt, name: customerName } = session;
    const body = { ...report, customerId, customerName, startedAt };
    return this.api.call(holdReport, { params: { id }, body }, this.keyed(key));
  }

  private keyed(idempotencyKey: string): { idempotencyKey: string; token: string } {
    return { idempotencyKey, token: this.author.token };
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

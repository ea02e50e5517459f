import { HOUR, toIso } from '#lib/time/vietnam-time';
import { newSession } from '../company';
import { markOf } from './records';

const VISITS = 6;

/** The coordinator's side of a history: she changes the day under the nurse, and reviews. */
export class Office {
  /** Sessions that anyone but the nurse has touched. The others' reports must be applied. */
  touched = new Set();

  static async open(server, random, count, thoughts) {
    const [nurse, colleague] = [await server.addNurse(), await server.addNurse()];
    const sessions = Array.from({ length: VISITS }, (_, index) =>
      newSession('09:00', { startAt: toIso(server.clock.now() + (1 + index * 1.5) * HOUR) }),
    );
    const customer = await server.addCustomer({ nurse, sessions });
    return Object.assign(new Office(), {
      server,
      random,
      count,
      thoughts,
      nurse,
      colleague,
      customer,
    });
  }

  async act(wanted?) {
    const { random } = this;
    const session = random.pick(this.customer.sessions);
    const action = random.pick([
      'cancel',
      'move',
      'move',
      'reassign',
      'reassign',
      'review',
      'review',
      'answer',
    ]);
    const chosen = wanted ?? (random.chance(0.08) ? 'switchActive' : action);
    const { status } = await this[chosen](session);
    if (status >= 500) throw new Error(`The office's "${chosen}" met a server error.`);
    if (status < 400) this.count(chosen);
  }

  change(name, { id }, body?) {
    this.touched.add(id);
    return this.server.coordinator.attempt(name, { params: { id }, body });
  }

  cancel(session) {
    return this.change('cancelSession', session);
  }

  /** Sometimes back to its first time, where a late copy fits again. */
  move(session) {
    const startAt = toIso(Date.parse(session.startAt) + this.random.pick([0, 0.5, 24]) * HOUR);
    return this.change('moveSession', session, { startAt });
  }

  reassign(session) {
    const nurseId = this.random.pick([this.colleague, this.colleague, this.nurse]).id;
    return this.change('assignSession', session, { nurseId });
  }

  switchActive() {
    for (const { id } of this.customer.sessions) this.touched.add(id);
    this.inactive = !this.inactive;
    this.wasEverInactive = true;
    const name = this.inactive ? 'deactivateNurse' : 'reactivateNurse';
    return this.server.coordinator.attempt(name, { params: { id: this.nurse.id } });
  }

  async answer() {
    const { db, coordinator } = this.server;
    const params = await db
      .selectFrom('requests')
      .select('id')
      .where('nurseId', '=', this.nurse.id)
      .where('status', '=', 'open')
      .orderBy('note')
      .executeTakeFirst();
    if (!params) return { status: 404 };
    const body = { answer: 'Đã biết', declined: this.random.chance(0.3) };
    return coordinator.attempt('answerRequest', { params, body });
  }

  async review() {
    const { db, coordinator } = this.server;
    const params = await db
      .selectFrom('heldReports')
      .select('id')
      .where('nurseId', '=', this.nurse.id)
      .where('status', '=', 'held')
      .orderBy('report')
      .executeTakeFirst();
    if (!params) return { status: 404 };
    const { placements, report, kind } = await coordinator.call('getHeldReport', { params });
    const placement = this.random.pick([...placements, null]);
    if (placement) return coordinator.attempt('acceptHeldReport', { params, body: { placement } });
    this.count('decline');
    if (kind !== 'correction') this.thoughts.say(markOf(report), { declined: true });
    return coordinator.attempt('declineHeldReport', { params, body: { reason: 'Trùng' } });
  }
}

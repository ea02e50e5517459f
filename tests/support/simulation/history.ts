import { requestKinds } from '#types/requests/request';
import { Random } from '#lib/core/random';
import { isPending } from '#lib/requests/own';
import { isUnfinished, startOpensAt } from '#lib/sessions/status';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { StorageFull } from '#services/device/outbox/storage-full';
import { createDisk } from '../phone/disk';
import { createNativeDisk } from '../phone/native-disk';
import { networks } from '../phone/networks';
import { createPhone, Killed } from '../phone/phone';
import { Office } from './office';
import { SecondThoughts } from './second-thoughts';

const STEPS = 45;
const faults = Object.keys(networks).filter((name) => name !== 'good');

/** One nurse's day, with everything going wrong that the seed chooses. */
export class History {
  /** Each report that she tried to save. `saved` is false if the app was killed before saying so. */
  reports = [];
  /** The same for each request, with `withdrawn` once the phone has saved her withdrawal. */
  requests = [];
  lateCopies = [];
  /** The idempotency keys of all the requests that were ever delayed. */
  lateKeys = new Set();
  thoughts = new SecondThoughts(this);
  clockWasWrong = false;

  constructor(server, { seed, photo, count }) {
    Object.assign(this, { server, seed, photo, count, random: new Random(seed) });
  }

  async run() {
    const { server, random } = this;
    this.office = await Office.open(server, random, this.count, this.thoughts);
    this.nurse = this.office.nurse;
    this.phone = createPhone(server, random.chance(0.5) ? createNativeDisk() : createDisk());
    await this.restart();
    await this.app.sync();
    this.phone.network = (deliver, request) => this.carry(deliver, request);

    const events = Object.entries({
      work: 12,
      ask: 3,
      sync: 8,
      changeSignal: 3,
      officeActs: 3,
      deliverLateCopy: 2,
      restart: 1,
      beKilled: 2,
      syncTwoTabs: 1,
      loseToken: 1,
      correct: 2,
      reopen: 1,
      review: 2,
      fillOrEmptyPhone: random.chance(0.25) ? 2 : 0,
      backUpOrRestore: random.chance(0.3) ? 3 : 0,
      upsetClock: random.chance(0.1) ? 1 : 0,
    }).flatMap(([event, weight]) => Array(weight).fill(event));
    for (let step = 0; step < STEPS; step++) {
      server.clock.advance(random.between(1, 20) * MINUTE);
      await this.happen(random.pick(events));
    }
    await this.settle();
  }

  async happen(event) {
    try {
      await (event in this ? this[event]() : this.thoughts[event]());
    } catch (error) {
      if (!(error instanceof StorageFull && this.phone.disk.isFull)) throw error;
      this.count('saves refused');
    }
    // A save on a full phone makes room before it gives up.
    if (this.phone.disk.isFull)
      for (const saved of [...this.reports, ...this.requests]) saved.sawFullPhone = true;
  }

  fillOrEmptyPhone() {
    this.phone.disk.isFull = !this.phone.disk.isFull;
  }

  carry(deliver, { init }) {
    const { random } = this;
    if (this.noSignal) return networks.none();
    if (random.chance(0.75)) return deliver();
    const fault = random.pick([...faults, 'lostReply', 'lateCopy', 'lateCopy']);
    this.count(fault);
    // A phone that cannot learn of a restore sends its new reports ahead of their lost Starts.
    if (fault === 'serverError' && this.thoughts.restored && !this.app.replica.state.agenda)
      this.sentBlind = true;
    if (fault !== 'lateCopy') return networks[fault](deliver);
    this.lateCopies.push(deliver);
    this.lateKeys.add(init.headers['idempotency-key']);
    return networks.none();
  }

  /** She does what her screen offers next. */
  async work() {
    const { app, random, server } = this;
    if (!app.replica.state.agenda) return;
    const hers = app.view().sessions.filter(({ nurseId }) => nurseId === this.nurse.id);
    const session = hers.find(isUnfinished);
    if (!session) return;
    server.clock.set(Math.max(server.clock.now(), startOpensAt(Date.parse(session.startAt))));
    if (session.status === 'scheduled' && random.chance(0.8)) return app.start(session);

    if (session.status === 'in_progress' && random.chance(0.35)) return this.observe(session);

    const completes = session.status === 'in_progress' && random.chance(0.85);
    const report = {
      mark: `report ${this.seed}.${this.reports.length}`,
      sessionId: session.id,
      at: server.clock.now(),
      fever: completes && random.chance(0.3),
      photo: completes && random.chance(0.3),
      saved: false,
    };
    this.reports.push(report);
    const outcome = { motherNotes: report.mark, babyTempC: report.fever ? 38.5 : 36.8 };
    await (completes
      ? app.complete(session, outcome, report.photo ? this.photo : null)
      : app.miss(session, report.mark));
    report.saved = true;
  }

  async observe(session) {
    const { random, server } = this;
    const report = {
      mark: `observation ${this.seed}.${this.reports.length}`,
      isObservation: true,
      sessionId: session.id,
      at: server.clock.now(),
      fever: random.chance(0.3),
      photo: false,
      saved: false,
    };
    this.reports.push(report);
    // Not an outcome's 38.5, which would be taken for the same fever and alert only once.
    await this.app.observe(session, {
      motherNotes: report.mark,
      babyTempC: report.fever ? 39 : 37,
    });
    report.saved = true;
  }

  /** She asks the office about one of her sessions, or takes back what she asked. */
  async ask() {
    const { app, random } = this;
    if (!app.replica.state.agenda) return;
    const pending = app.requests().find(isPending);
    if (pending && random.chance(0.35)) {
      const request = this.requests.find(({ mark }) => mark === pending.note);
      request.mayBeWithdrawn = true;
      await app.withdraw({ ...pending, id: pending.sessionId }, pending);
      request.withdrawn = true;
      return;
    }
    const hers = app.view().sessions.filter(({ nurseId }) => nurseId === this.nurse.id);
    if (hers.length === 0) return;
    const request = { mark: `request ${this.seed}.${this.requests.length}`, saved: false };
    this.requests.push(request);
    await app.ask(random.pick(hers), { kind: random.pick(requestKinds), note: request.mark });
    request.saved = true;
  }

  async sync() {
    const failure = await this.app.sync();
    if (!failure && !this.phone.disk.isFull && this.app.replica.state.agenda.profile.active)
      this.thoughts.heard();
    if (this.random.chance(0.4)) await this.thoughts.takeBack();
    if (failure?.code !== 'unauthenticated') return;
    this.count('401');
    // A full phone may keep its old agenda through the sign-out, and so not know to ask first.
    if (this.phone.disk.isFull && this.thoughts.restored) this.sentBlind = true;
    this.app.replica.close();
    this.phone.clearCache();
    if (this.random.chance(0.5)) await (await this.phone.open(this.office.colleague)).sync();
    this.phone.clearCache();
    this.nurse = await this.server.as(this.nurse.id);
    await this.restart();
  }

  changeSignal() {
    this.noSignal = !this.noSignal;
  }

  review() {
    return this.office.act('review');
  }

  officeActs() {
    return this.office.act();
  }

  async deliverLateCopy() {
    const [copy] = this.lateCopies.splice(this.random.between(0, this.lateCopies.length - 1), 1);
    await copy?.();
  }

  async restart() {
    this.app?.kill();
    this.phone.disk.reboot?.();
    this.app = await this.phone.open(this.nurse);
  }

  /** The app dies at some use of the disk or the network, in the middle of saving or sending. */
  async beKilled() {
    this.count('killed');
    let uses = this.random.between(1, 12);
    this.phone.onUse = () => --uses === 0 && this.app.kill();
    try {
      await (this.random.chance(0.2) ? this.ask() : this.work());
      await this.app.sync();
    } catch (error) {
      if (!(error instanceof Killed || error instanceof StorageFull)) throw error;
    }
    this.phone.onUse = () => undefined;
    await this.restart();
  }

  async syncTwoTabs() {
    this.count('twoTabs');
    const otherTab = await this.phone.open(this.nurse);
    await Promise.all([this.app.sync(), otherTab.sync()]);
    await this.app.replica.load();
  }

  loseToken() {
    return this.server.db.deleteFrom('tokens').where('userId', '=', this.nurse.id).execute();
  }

  upsetClock() {
    this.count('wrongClock');
    this.clockWasWrong = true;
    this.phone.clockError = this.random.pick([-DAY, -HOUR, HOUR, DAY]);
  }

  /** The signal returns for good, and whatever was still on its way arrives. */
  async settle() {
    this.phone.disk.isFull = false;
    // What a full phone could not note as sent, it sends again at its next start.
    await this.restart();
    this.phone.network = networks.good;
    await this.sync();
    await this.sync();
    await this.sync();
    for (const copy of this.lateCopies) await copy();
  }
}

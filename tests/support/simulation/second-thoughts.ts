import { backUp } from '../backups';
import { markOf, recordsIn, rowsOf } from './records';

/**
 * What people say later about a report, and what a restore does to that. The office's word since
 * the backup survives only if the nurse's phone had heard it.
 */
export class SecondThoughts {
  /** Each has a `report`, and its new `weight`, or `undone` or `declined`. */
  said = [];
  /** The Starts that she took back, as their entries. */
  takenBack = [];
  restored = false;

  constructor(history) {
    this.history = history;
  }

  say(mark, word) {
    const report = this.history.reports.find((one) => one.mark === mark);
    this.said.push({ report, ...word, backedUp: false, heard: false });
  }

  /** The last of this kind that still counts. `unsure` if a restore may have undone it. */
  lastWord(report, kind) {
    return this.said.findLast((word) => word.report === report && kind in word);
  }

  /** A full phone gives up its copies of what was sent, which a restore then cannot get back. */
  mayBeGone(saved) {
    return this.restored && !!saved.sawFullPhone;
  }

  /** Her phone has fetched all there is, and had the room to keep it. */
  heard() {
    for (const word of this.said) word.heard = true;
  }

  async sessionThatIs(...statuses) {
    const { random } = this.history;
    const sessions = (await rowsOf(this.history, 'sessions'))
      .filter(({ status }) => statuses.includes(status))
      .sort((a, b) => a.startAt - b.startAt || a.endedAt - b.endedAt);
    return sessions.length > 0 ? random.pick(sessions) : undefined;
  }

  async correct() {
    const { random, server, nurse, count, reports } = this.history;
    const session = await this.sessionThatIs('completed');
    if (!session) return;
    const weight = 3_000 + this.said.length;
    const body = { babyWeightG: weight, reason: 'Gõ nhầm' };
    const by = random.pick([nurse, server.coordinator]);
    if ((await by.attempt('correctReport', { params: session, body })).status !== 200) return;
    count('correct');
    const mark = markOf(JSON.parse(session.outcome));
    // Her phone cannot tell which session an accepted report became, or follow a time that was changed.
    const { sessionId, at } = reports.find((report) => report.mark === mark);
    this.say(mark, { weight, followed: sessionId === session.id && at === session.endedAt });
  }

  async reopen() {
    const { office, count } = this.history;
    const session = await this.sessionThatIs('in_progress', 'completed', 'missed');
    if (!session) return;
    const { status } = await office.change('reopenSession', session, { reason: 'Bấm nhầm' });
    if (status !== 200) throw new Error(`Reopening was answered with ${status}.`);
    count('reopen');
    for (const mark of recordsIn(session).map(markOf)) if (mark) this.say(mark, { undone: true });
  }

  async takeBack() {
    const { app, phone, count } = this.history;
    const line = app.lines().find(({ state }) => state === 'start_refused');
    if (!line || phone.disk.isFull) return;
    await app.replica.dismiss(line.id);
    this.takenBack.push(line.entry);
    count('takeBack');
  }

  async backUpOrRestore() {
    if (this.restored) return;
    return this.backup ? this.restore() : this.backUp();
  }

  async backUp() {
    const [sessions, held] = [
      await rowsOf(this.history, 'sessions'),
      await rowsOf(this.history, 'heldReports'),
    ];
    const arrived = [...sessions.flatMap(recordsIn), ...held.map((row) => JSON.parse(row.report))];
    this.backup = { marks: arrived.map(markOf), restore: await backUp(this.history.server) };
    for (const word of this.said) word.backedUp = true;
  }

  async restore() {
    const { nurse, count } = this.history;
    await this.backup.restore(nurse);
    this.restored = true;
    count('restore');
    for (const word of this.said.filter(({ backedUp }) => !backedUp)) {
      const isInBackup = this.backup.marks.includes(word.report.mark);
      word.unsure = !word.heard || (word.undone && isInBackup) || word.followed === false;
    }
  }
}

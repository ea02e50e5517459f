import { record } from '../core/history';
import { found, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { lockSchedule } from '../sessions/schedule';
import { selectAlerts, toAlert } from './alerts';

export const acknowledgeAlert = command('acknowledgeAlert', {
  async run(context, { params: { id }, body }) {
    const { db, actor, now } = context;
    const { customerId, nurseId } = found(
      await selectAlerts(db).where('id', '=', id).executeTakeFirst(),
    );
    const schedule = customerId ? await lockSchedule(context, { customerIds: [customerId] }) : null;
    // Words about an erased family would outlive its erasure.
    const note =
      schedule?.customers.get(customerId ?? '')?.erasedAt == null ? body.note : undefined;

    const acknowledged = await db
      .updateTable('alerts')
      .set({ acknowledgedAt: now, acknowledgedBy: actor.id, acknowledgementNote: note })
      .where('id', '=', id)
      .where('acknowledgedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    // A colleague was first, and her note stands.
    if (!acknowledged) throw new Refusal('wrong_status');

    await record(context, {
      action: 'alert_acknowledged',
      subjectId: customerId ?? nurseId,
      reason: note,
    });
    return id;
  },
  answer: async ({ db }, id) =>
    toAlert(found(await selectAlerts(db).where('id', '=', id).executeTakeFirst())),
});

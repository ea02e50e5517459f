import { limits } from '#shared/limits';
import { changesBetween } from '#lib/core/changes';
import { judgePin, pinOf } from '#lib/door/pin';
import { toIso } from '#lib/time/vietnam-time';
import { followRelocation } from '../booking/relocate';
import { lockOwnSession, noteTap } from '../care/tap';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { found, invalid, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { readCustomer } from '../customers/read';
import { fromJson, toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';
import { fulfilRequests } from '../requests/settle';
import { readSession } from '../sessions/read';
import { lockSchedule, type Schedule } from '../sessions/schedule';

async function changeDoor(
  work: Work,
  schedule: Schedule,
  customer: CustomerRow,
  door: Partial<Pick<CustomerRow, 'lat' | 'lng' | 'landmark'>>,
): Promise<void> {
  const changes = changesBetween(customer, door);
  if (Object.keys(changes).length === 0) return;
  await work.db
    .updateTable('customers')
    .set({ ...door, version: customer.version + 1 })
    .where('id', '=', customer.id)
    .execute();
  await followRelocation(work, schedule, customer, { ...customer, ...door });
  if (changes.lat ?? changes.lng)
    await fulfilRequests(work, 'wrong_address', { customerId: customer.id });
  await record(work, { action: 'door_saved', subjectId: customer.id, changes });
}

async function setProposal(
  { db }: Work,
  customerId: string,
  proposedPin: CustomerRow['proposedPin'],
): Promise<void> {
  await db.updateTable('customers').set({ proposedPin }).where('id', '=', customerId).execute();
}

export const saveDoor = command('saveDoor', {
  async run(context, { params: { id }, body: { pin, landmark, address } }) {
    const { schedule, session } = await lockOwnSession(context, id);
    // Her access to the family may have ended since the session did.
    await readCustomer(context, session.customerId);
    const customer = found(schedule.customers.get(session.customerId));
    if (customer.erasedAt !== null) throw new Refusal('wrong_status');
    if (address !== undefined && address !== customer.address) throw new Refusal('stale');
    if (pin && pin.accuracyM > limits.pinAccuracyM) throw invalid('pin.accuracyM', 'out_of_range');

    const verdict = pin && judgePin(pin, pinOf(customer));
    const point = pin && verdict === 'save' ? { lat: pin.lat, lng: pin.lng } : {};
    await changeDoor(context, schedule, customer, { ...point, landmark });
    if (pin && verdict === 'propose') {
      const proposal = { ...pin, nurseId: context.actor.id, sessionId: id, at: toIso(context.now) };
      await setProposal(context, customer.id, toJson(proposal));
      await noteTap(context, 'pin_proposed', session);
    }
    return id;
  },
  answer: readSession,
});

export const decidePin = command('decidePin', {
  async run(context, { params: { id }, body: { accept, proposedAt } }) {
    const schedule = await lockSchedule(context, { customerIds: [id] });
    const customer = found(schedule.customers.get(id));
    if (!customer.proposedPin) throw new Refusal('wrong_status');
    const { lat, lng, at } = fromJson(customer.proposedPin);
    if (proposedAt && Date.parse(proposedAt) !== Date.parse(at)) throw new Refusal('stale');

    await setProposal(context, id, null);
    if (accept) await changeDoor(context, schedule, customer, { lat, lng });
    else await record(context, { action: 'pin_declined', subjectId: id });
    return id;
  },
  answer: readCustomer,
});

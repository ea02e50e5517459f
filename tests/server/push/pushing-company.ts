import { onTestFinished } from 'vitest';
import { sendPushes } from '#services/server/push/jobs';
import { startFakeFcm } from '#tests/support/fakes/fake-fcm';
import { company } from '#tests/support/fixture';

/** A company whose pushes go through the real sender to a fake Firebase. */
export async function pushingCompany() {
  const fcm = await startFakeFcm();
  onTestFinished(fcm.stop);
  const newPush = () => ({ send: fcm.sender(), web: null });
  const office = await company({ services: { push: newPush() } });

  async function withPhone(person, pushToken) {
    await person.call('setPushToken', { body: { pushToken } });
    return person;
  }

  return {
    ...office,
    fcm,
    withPhone,
    addNurseWithPhone: async (token, fields?) => withPhone(await office.addNurse(fields), token),
    /** Another process's view: the same database, and a sender of its own. */
    otherProcess: () => ({ ...office.services, push: newPush() }),
    /** Runs the sender's turn, and gives what Firebase has accepted since the last call. */
    async flush(services = office.services) {
      await sendPushes.run(services);
      return fcm.messages.splice(0).sort((a, b) => a.token.localeCompare(b.token));
    },
  };
}

export const tokensOf = (messages) => messages.map(({ token }) => token);

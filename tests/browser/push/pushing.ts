import { sendPushes } from '#services/server/push/jobs';

/** Switches a test server's push on. `sent()` runs the sender, and gives what it handed over. */
export function switchPushOn({ services, db }, web = null) {
  const pushes = [];
  services.push = { web, send: async (push) => (pushes.push(push), { outcome: 'sent' }) };
  return {
    tokens: async () =>
      (await db.selectFrom('pushTokens').select('pushToken').execute()).map((row) => row.pushToken),
    async sent() {
      await sendPushes.run(services);
      return pushes.splice(0);
    },
  };
}

export const notice = (page, text) => page.getByRole('status').filter({ hasText: text });

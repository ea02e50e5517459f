import { newSession } from '../company';
import { company } from '../fixture';
import { at } from '../server';
import { networks } from './networks';
import { createPhone } from './phone';

/** Lan's phone has fetched her visits, one family each, and then lost its signal. */
export async function dayWithNoSignal(times = ['09:00'], disk?) {
  const server = await company();
  const [lan, mai] = [await server.addNurse(), await server.addNurse({ fullName: 'Lê Thị Mai' })];
  const sessions = [];
  for (const time of times)
    sessions.push(
      ...(await server.addCustomer({ nurse: lan, sessions: [newSession(time)] })).sessions,
    );
  const phone = createPhone(server, disk);
  const app = await phone.open(lan);
  await app.sync();
  phone.network = networks.none;

  return {
    ...server,
    lan,
    mai,
    sessions,
    phone,
    app,
    goTo: (time) => server.clock.set(at(time)),
    /** The server's record. */
    record: ({ id }) => server.coordinator.call('getSession', { params: { id } }),
    rows: (table) => server.db.selectFrom(table).selectAll().execute(),

    /** Starts and completes a visit on the phone, at its time. */
    async work(session, outcome?, photo?, on = app) {
      server.clock.set(session.startAt);
      await on.start(session);
      await on.complete(session, outcome, photo);
    },
    reconnect(on = app) {
      phone.network = networks.good;
      return on.sync();
    },
  };
}

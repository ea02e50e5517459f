import { createCoordinator } from '#services/server/accounts/coordinators';
import { createUser } from '#services/server/accounts/users';
import { at } from './server';

export const DISTRICT_1 = '760';
export const DISTRICT_3 = '770';
export const DISTRICT_7 = '778';
export const CU_CHI = '783';

/** A visit for `addSessions`: `newSession('09:00')` or `newSession('2027-01-06 09:00', { durationMin: 45 })`. */
export function newSession(time, fields = {}) {
  return { startAt: at(time), durationMin: 60, service: 'newborn_bath', ...fields };
}

/** Sets a server's company up, and gives its coordinator and quick ways to add people. */
export async function setUpCompany(server) {
  let phones = 0;
  const nextPhone = () => `090${String(++phones).padStart(7, '0')}`;

  async function addCoordinator(name = 'Phạm Thu Hương', { owner = true } = {}) {
    const phone = nextPhone();
    return {
      phone,
      ...(await server.as(await createCoordinator(server.work(), { phone, name, owner }))),
    };
  }
  const coordinator = await addCoordinator();
  await coordinator.call('updateCompany', {
    body: { name: 'Mẹ Tròn Con Vuông', officePhone: '02838000000' },
  });

  return {
    coordinator,
    addCoordinator,

    async addApplicant() {
      const phone = nextPhone();
      const id = await createUser(server.work(), {
        role: 'applicant',
        phone,
        consentAt: server.clock.now(),
      });
      return { phone, ...(await server.as(id)) };
    },

    /** By default she bathes babies and cares for mothers in District 3, every day. */
    async addNurse(fields = {}) {
      const profile = await coordinator.call('addNurse', {
        body: {
          fullName: 'Nguyễn Thị Ngọc Lan',
          phone: nextPhone(),
          districts: [DISTRICT_3],
          skills: ['newborn_bath', 'postpartum_care'],
          availableDays: [0, 1, 2, 3, 4, 5, 6],
          contractDate: '2026-06-01',
          kits: ['bathing'],
          ...fields,
        },
      });
      return { ...profile, ...(await server.as(profile.userId)) };
    },

    /** A family in District 3, with `sessions` given to `nurse` or, with `publish`, put on `offer`. */
    async addCustomer({ sessions: wanted = [], nurse, publish = false, ...fields } = {}) {
      const customer = await coordinator.call('createCustomer', {
        body: {
          motherName: 'Trần Thu Hà',
          phone: nextPhone(),
          address: '12 Đường Số 1, Bàn Cờ',
          district: DISTRICT_3,
          service: 'newborn_bath',
          ...fields,
        },
      });
      const params = { id: customer.id };
      const body = { sessions: wanted, nurseId: nurse?.id };
      const sessions =
        wanted.length > 0 ? (await coordinator.call('addSessions', { params, body })).items : [];
      const offer = publish ? await coordinator.call('publishOffer', { params }) : undefined;
      return { ...customer, sessions, offer };
    },

    /** Moves the clock to a session's start, where its nurse starts and completes it. */
    async doSession(nurse, session, report = { motherNotes: 'Mẹ ổn' }) {
      server.clock.set(session.startAt);
      await nurse.call('startSession', { params: { id: session.id } });
      return nurse.call('completeSession', { params: { id: session.id }, body: report });
    },
  };
}

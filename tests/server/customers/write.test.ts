import { describe, expect, test } from 'vitest';
import { wards } from '#shared/places/wards';
import { DISTRICT_1, DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

const BA_DINH_IN_HANOI = '001';
const [wardOfDistrict3] = [...wards].find(([, ward]) => ward.districts.join() === DISTRICT_3);
const valid = {
  motherName: 'Trần Thu Hà',
  phone: '0912345678',
  address: '7 Kỳ Đồng',
  district: DISTRICT_3,
  service: 'newborn_bath',
};

async function editable(fields) {
  const world = await company();
  const customer = await world.addCustomer(fields);
  const params = { id: customer.id };
  const edit = (body) => world.coordinator.attempt('updateCustomer', { params, body });
  return { ...world, customer, params, edit };
}

describe('creating a customer', () => {
  test('twins, a landline and consent are kept, with the text tidied', async () => {
    const { coordinator, clock } = await company();
    const customer = await coordinator.call('createCustomer', {
      body: {
        ...valid,
        motherName: ' Đặng Thị Huệ '.normalize('NFD'),
        phone: '(028) 3822 1234',
        babySex: 'female',
        birthWeightG: 2400,
        otherBabies: [{ babyName: 'Gạo' }],
        consent: true,
      },
    });

    expect(customer).toMatchObject({
      motherName: 'Đặng Thị Huệ',
      phone: '02838221234',
      status: 'open',
      birthWeightG: 2400,
      otherBabies: [{ babyName: 'Gạo', babyBirthDate: null, babySex: null, birthWeightG: null }],
      consentAt: new Date(clock.now()).toISOString(),
    });
  });

  test('each mistake is named with its field', async () => {
    const { coordinator } = await company();
    const mistakes = [
      [{ motherName: '  ' }, 'motherName', 'required'],
      [{ phone: '12345' }, 'phone', 'phone'],
      [{ district: BA_DINH_IN_HANOI }, 'district', 'district_not_served'],
      [{ district: DISTRICT_1, ward: wardOfDistrict3 }, 'ward', 'ward'],
      [{ lat: 10.78 }, 'lng', 'coordinates'],
      [{ otherBabies: [{ birthWeightG: 3 }] }, 'otherBabies.0.birthWeightG', 'out_of_range'],
    ];
    for (const [fields, field, code] of mistakes) {
      const { body } = await coordinator.attempt('createCustomer', {
        body: { ...valid, ...fields },
      });
      expect(body.errors).toEqual([{ field, code }]);
    }
    expect((await coordinator.call('listCustomers')).items).toEqual([]);
  });
});

describe('editing a customer', () => {
  test('the later of two coordinators’ saves is refused as stale', async () => {
    const { edit, customer } = await editable();
    const { version } = customer;
    const saves = await Promise.all([edit({ notes: 'A', version }), edit({ notes: 'B', version })]);

    expect(saves.map((save) => save.body.code ?? save.status).sort()).toEqual([200, 'stale']);
  });

  test('booking her visits meanwhile does not make the form stale', async () => {
    const { coordinator, edit, customer, params } = await editable();
    await coordinator.call('addSessions', { params, body: { sessions: [newSession('09:00')] } });

    expect((await edit({ notes: 'Tầng 3', version: customer.version })).status).toBe(200);
  });

  test('a new address clears the coordinates unless new ones come with it', async () => {
    const point = { lat: 10.78, lng: 106.68 };
    const { edit } = await editable(point);

    expect((await edit({ notes: 'Tầng 3' })).body).toMatchObject(point);
    const reworded = { address: '12 Đường Số 1, tầng 3', keepCoordinates: true };
    expect((await edit(reworded)).body).toMatchObject(point);
    const moved = { address: '9 Lê Lợi', lat: 10.77, lng: 106.7 };
    expect((await edit(moved)).body).toMatchObject(moved);
    expect((await edit({ address: '1 Hai Bà Trưng' })).body).toMatchObject({
      lat: null,
      lng: null,
    });
  });

  test('a new district drops the ward and takes her offer to other nurses', async () => {
    const { edit, addNurse } = await editable({
      ward: wardOfDistrict3,
      sessions: [newSession('09:00')],
      publish: true,
    });
    const [near, far] = [await addNurse(), await addNurse({ districts: [DISTRICT_1] })];

    expect((await edit({ district: DISTRICT_1 })).body.ward).toBeNull();
    expect((await near.call('listOffers')).items).toHaveLength(0);
    expect((await far.call('listOffers')).items).toHaveLength(1);
  });
});

describe('cancelling a customer', () => {
  test('her planned visits and offer go, work done stays, and no make-up is owed', async () => {
    const { coordinator, addNurse, addCustomer, doSession } = await company();
    const nurse = await addNurse();
    const wanted = [newSession('08:00'), newSession('10:00'), newSession('12:00')];
    const { id, sessions } = await addCustomer({ sessions: wanted, nurse });
    const params = { id };
    await doSession(nurse, sessions[0]);
    await nurse.call('missSession', { params: sessions[1], body: { missedReason: 'Vắng nhà' } });
    await coordinator.call('addSessions', { params, body: { sessions: [newSession('15:00')] } });
    await coordinator.call('publishOffer', { params });

    const customer = await coordinator.call('cancelCustomer', { params });
    const { items } = await coordinator.call('listSessions', { query: { customerId: id } });
    expect(customer).toMatchObject({ status: 'cancelled', openOfferId: null });
    expect(items.map(({ status, makeUp }) => [status, makeUp])).toEqual([
      ['completed', null],
      ['missed', 'waived'],
      ['cancelled', null],
      ['cancelled', null],
    ]);
    expect((await nurse.call('listOffers')).items).toEqual([]);
    expect((await coordinator.attempt('cancelCustomer', { params })).body.code).toBe(
      'wrong_status',
    );
  });

  test('she stays cancelled when a running visit ends, and new visits reopen her', async () => {
    const { coordinator, addNurse, addCustomer } = await company();
    const nurse = await addNurse();
    const { id, sessions } = await addCustomer({ sessions: [newSession('07:00')], nurse });
    const params = { id };
    await nurse.call('startSession', { params: sessions[0] });
    await coordinator.call('cancelCustomer', { params });
    await nurse.call('completeSession', { params: sessions[0], body: { motherNotes: 'Mẹ ổn' } });
    expect((await coordinator.call('getCustomer', { params })).status).toBe('cancelled');

    await coordinator.call('addSessions', { params, body: { sessions: [newSession('15:00')] } });
    expect((await coordinator.call('getCustomer', { params })).status).toBe('active');
  });
});

import { describe, expect, test } from 'vitest';
import { customerSearchText } from '#lib/customers/search';
import { matchesSearch } from '#lib/text/search';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';

const names = async (person, query) =>
  (await person.call('listCustomers', { query })).items.map((customer) => customer.motherName);

describe('searching customers', () => {
  test('a name is found however it is typed, on the server as on the phone', async () => {
    const { coordinator, addCustomer } = await company();
    const hue = await addCustomer({
      motherName: 'Đặng Thị Huệ',
      phone: '0912345678',
      babyName: 'Bông',
      otherBabies: [{ babyName: 'Gạo' }],
    });
    await addCustomer({ motherName: 'Lê Minh Anh' });

    const decomposed = 'Huệ'.normalize('NFD');
    for (const q of ['dang hue', 'HUỆ', decomposed, 'hue dang', '5678', '+84 91 234 5678', 'gao']) {
      expect(await names(coordinator, { q }), q).toEqual(['Đặng Thị Huệ']);
      expect(matchesSearch(customerSearchText(hue), q), q).toBe(true);
    }
  });

  test('every word must match, and punctuation is only itself', async () => {
    const { coordinator, addCustomer } = await company();
    await addCustomer({ motherName: 'Đặng Thị Huệ' });
    await addCustomer({ motherName: "H'Hen Niê" });

    for (const q of ['dang lan', '%', '_', 'h_e', '!', '\\'])
      expect(await names(coordinator, { q }), q).toEqual([]);
    expect(await names(coordinator, { q: "h'hen" })).toEqual(["H'Hen Niê"]);
  });

  test('a renamed customer is found by her new name only', async () => {
    const { coordinator, addCustomer } = await company();
    const { id } = await addCustomer({ motherName: 'Đặng Thị Huệ' });
    await coordinator.call('updateCustomer', {
      params: { id },
      body: { motherName: 'Võ Kim Chi' },
    });

    expect(await names(coordinator, { q: 'hue' })).toEqual([]);
    expect(await names(coordinator, { q: 'kim chi' })).toEqual(['Võ Kim Chi']);
  });

  test('the list narrows by status and by phone, and pages newest first', async () => {
    const { coordinator, addCustomer, addNurse, clock } = await company();
    await addCustomer({ motherName: 'An', phone: '0912345678' });
    clock.advance(1);
    await addCustomer({
      motherName: 'Bình',
      sessions: [newSession('09:00')],
      nurse: await addNurse(),
    });
    clock.advance(1);
    await addCustomer({ motherName: 'Chi' });

    expect(await names(coordinator, { status: 'open' })).toEqual(['Chi', 'An']);
    expect(await names(coordinator, { status: 'active' })).toEqual(['Bình']);
    expect(await names(coordinator, { phone: '+84 912 345 678' })).toEqual(['An']);
    const { nextCursor } = await coordinator.call('listCustomers', { query: { limit: 2 } });
    expect(await names(coordinator, { cursor: nextCursor })).toEqual(['An']);
  });
});

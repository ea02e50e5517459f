import { DISTRICT_7, newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { cutApi } from '../outbox/steps';
import { button, link, shown, tab, toast, topDialog } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

const english = { language: 'en' };
const confirm = (page) => button(topDialog(page), /^Accept (this|all)/).click();

async function accept(page) {
  await button(page, 'Accept').click();
  await confirm(page);
}

test('Offer matching', async ({ company, open }) => {
  const inDistrict3 = await company.addNurse();
  const elsewhere = await company.addNurse({ districts: [DISTRICT_7] });
  const sessions = ['07', '08', '09'].map((day) => newSession(`2027-01-${day} 15:30`));
  await company.addCustomer({ sessions, publish: true, offerNote: 'Bé 5 ngày tuổi' });

  const page = await open(inDistrict3, '/nurse/offers', english);
  const offer = page.getByRole('article');
  for (const fact of ['Newborn bathing', 'District 3', 'Thu 7 Jan · 15:30 · daily', 'Bé 5 ngày'])
    await expect(offer).toContainText(fact);
  await expect(offer).not.toContainText('Trần Thu Hà');
  await expectAccessible(page);

  const other = await open(elsewhere, '/nurse/offers', english);
  await expect(shown(other, 'No new customers right now.')).toBeVisible();
});

test('Claim race', async ({ company, open }) => {
  const nurses = [await company.addNurse(), await company.addNurse()];
  const customer = await company.addCustomer({ sessions: [newSession('15:30')], publish: true });
  const pages = await Promise.all(nurses.map((nurse) => open(nurse, '/', english)));
  for (const page of pages) {
    await tab(page, 'New customers').click();
    await button(page, 'Accept').click();
  }

  await Promise.all(pages.map(confirm));

  const mainNurse = async () =>
    (await company.coordinator.call('getCustomer', { params: customer })).nurseId;
  await expect.poll(mainNurse).not.toBeNull();
  const [winner, loser] = (await mainNurse()) === nurses[0].id ? pages : pages.toReversed();
  await expect(winner.getByRole('heading', { name: 'Trần Thu Hà' })).toBeVisible();
  await expect(link(winner, /Tue 5 Jan · 15:30.*Scheduled/)).toBeVisible();
  expect(await tapsOn(winner)).toBe(3);

  await expect(loser.getByRole('alert')).toHaveText(
    'This customer was just taken by another nurse',
  );
  await expect(button(loser, 'No longer available')).toBeDisabled();
  await loser.clock.fastForward('00:10');
  await expect(shown(loser, 'No new customers right now.')).toBeVisible();
});

test('Overlap refusal', async ({ company, open }) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  await company.addCustomer({ sessions: [newSession('09:30')], publish: true });
  const page = await open(nurse, '/nurse/offers', english);
  await expect(page.getByRole('article')).toContainText('Overlaps 1 of your sessions');

  await accept(page);

  await expect(page.getByRole('alert')).toContainText('Overlaps a session you already have');
  await expect(page.getByRole('alert')).toContainText('09:30 clashes with your 09:00–10:00');
  expect((await nurse.call('listCustomers')).items).toHaveLength(1);
});

test('a tight ride and a day off warn, and only changed times or no signal stop her', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse({ availableDays: [1, 3] });
  await company.addCustomer({ nurse, sessions: [newSession('09:00')], district: DISTRICT_7 });
  const { sessions } = await company.addCustomer({
    sessions: [newSession('10:05')],
    publish: true,
  });
  const page = await open(nurse, '/nurse/offers', english);
  await expect(page.getByRole('article')).toContainText('Only 5 min for a');
  await expect(page.getByRole('article')).toContainText('Falls on 1 of your days off');

  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await button(page, 'Accept').click();
  await expect(page.getByRole('alert')).toHaveText('You need a connection to accept a customer.');

  const reloaded = page.waitForResponse(/\/offers\?/);
  await page.context().setOffline(false);
  await reloaded;
  const move = { params: sessions[0], body: { startAt: at('10:10') } };
  await company.coordinator.call('moveSession', move);
  await accept(page);
  await expect(page.getByRole('alert')).toContainText('The times have just changed');
  await expect(page.getByRole('article')).toContainText('10:10');

  await accept(page);
  await expect(page.getByRole('heading', { name: 'Trần Thu Hà' })).toBeVisible();
});

test('an offer that a colleague takes stays in its place, and a double tap claims nothing', async ({
  company,
  open,
}) => {
  const [nurse, colleague] = [await company.addNurse(), await company.addNurse()];
  const sessions = ['07', '08'].map((day) => newSession(`2027-01-${day} 15:30`));
  await company.addCustomer({ sessions, publish: true });
  company.clock.set(at('07:01'));
  const { offer } = await company.addCustomer({ sessions: [newSession('11:00')], publish: true });
  const page = await open(nurse, '/nurse/offers', english);
  const [taken, neighbour] = [0, 1].map((place) => page.getByRole('article').nth(place));
  await expect(taken).toContainText('11:00');
  await button(neighbour, 'Accept').hover();
  const place = await neighbour.boundingBox();

  await colleague.call('claimOffer', { params: offer });
  await taken.dispatchEvent('pointerdown');
  await page.clock.fastForward('00:31');
  await expect(button(taken, 'No longer available')).toBeDisabled();
  await page.clock.fastForward('00:20');
  expect(await neighbour.boundingBox()).toEqual(place);

  await button(neighbour, 'Accept').dblclick({ delay: 100 });
  for (const fact of ['District 3', 'Thu 7 Jan · 15:30–16:30', 'Fri 8 Jan · 15:30–16:30'])
    await expect(topDialog(page)).toContainText(fact);
  await expectAccessible(page);
  expect((await nurse.call('listCustomers')).items).toEqual([]);
});

test('after a lost reply to Accept she is told whether the customer is hers', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ sessions: [newSession('15:30')], publish: true });
  const page = await open(nurse, '/nurse/offers', english);
  await page.route('**/claim', (route) => route.abort(), { times: 1 });
  await accept(page);
  await expect(page.getByRole('alert')).toHaveText(
    'Your acceptance did not get through. Try again.',
  );

  let restoreApi;
  await page.route('**/claim', async (route) => {
    await route.fetch();
    restoreApi = await cutApi(page);
    await route.abort();
  });
  await accept(page);
  await expect(shown(page, 'Not yet known whether the customer is yours')).toBeVisible();

  await restoreApi();
  await page.clock.fastForward('00:31');
  await expect(toast(page)).toContainText('The customer is yours');
  await expect(page.getByRole('heading', { name: 'Trần Thu Hà' })).toBeVisible();
});

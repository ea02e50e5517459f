import { expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { company } from '#tests/support/fixture';

const credentials = { phone: '0912345678', password: 'mật khẩu dài' };

async function withTwoDevices() {
  const world = await company();
  const { anonymous, withToken } = world;
  const signIn = async () =>
    withToken((await anonymous.call('signIn', { body: credentials })).token);
  const { id, token } = await anonymous.call('register', {
    body: { ...credentials, consent: true },
  });
  return { ...world, id, signIn, phone: withToken(token), laptop: await signIn() };
}

test('each device keeps its own language, and a new one starts with the last chosen', async () => {
  const { phone, laptop, signIn } = await withTwoDevices();
  await laptop.call('setLanguage', { body: { language: 'en' } });
  const devices = [phone, laptop, await signIn()];
  const answers = await Promise.all(devices.map((device) => device.call('getMe')));
  expect(answers.map(({ language }) => language)).toEqual(['vi', 'en', 'en']);
});

test.each([
  [
    'password_changed',
    ({ laptop }) =>
      laptop.call('changePassword', {
        body: { currentPassword: credentials.password, password: 'một mật khẩu khác' },
      }),
  ],
  ['by_office', ({ coordinator, id }) => coordinator.call('signOutDevices', { params: { id } })],
  ['unused', ({ clock }) => clock.advance(31 * DAY)],
  [undefined, ({ phone }) => phone.call('signOut')],
])('a device that is signed out is given the cause: %s', async (cause, end) => {
  const world = await withTwoDevices();
  await end(world);
  const { body } = await world.phone.attempt('getMe');
  expect([body.code, body.signOutCause]).toEqual(['unauthenticated', cause]);
});

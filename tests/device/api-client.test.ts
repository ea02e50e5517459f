import { expect, onTestFinished, test } from 'vitest';
import { getMe, setLanguage } from '#types/contract/accounts';
import { addNurse, getNurse, listNurses } from '#types/contract/nurses';
import { uploadPhoto } from '#types/contract/photos';
import { apiOver } from '#tests/support/api-client';
import { setUpCompany } from '#tests/support/company';
import { jpeg } from '#tests/support/photos';
import { startServer } from '#tests/support/server';

async function connected() {
  const server = await startServer();
  onTestFinished(server.stop);
  const company = await setUpCompany(server);
  const serverTimes = [];
  const api = apiOver(server.fetch, {
    token: () => company.coordinator.token,
    onAnswer: (time) => serverTimes.push(time),
  });
  return { ...server, ...company, api, serverTimes };
}

function clientOver(fetch, onAnswer) {
  return apiOver(fetch, { token: () => 'token', onAnswer });
}

test('a call fills in the path and query, and reads the server’s time', async () => {
  const { api, addNurse: add, clock, serverTimes } = await connected();
  const nurse = await add({ fullName: 'Đặng Thị Huệ' });
  expect(await api.call(getNurse, { params: { id: nurse.id } })).toMatchObject({
    fullName: 'Đặng Thị Huệ',
  });
  expect((await api.call(listNurses, { query: { q: 'huệ &#', active: undefined } })).items).toEqual(
    [],
  );
  expect(await api.call(setLanguage, { body: { language: 'en' } })).toBeUndefined();
  expect(serverTimes.at(-1)).toBe(clock.now());
});

test('a refusal carries the server’s code and field errors', async () => {
  const { api } = await connected();
  await expect(api.call(addNurse, { body: { fullName: '' } })).rejects.toMatchObject({
    kind: 'refused',
    code: 'invalid',
    problem: { errors: expect.arrayContaining([{ field: 'fullName', code: 'required' }]) },
  });
});

test('a call can be made for another account than the one signed in', async () => {
  const { api, addNurse: add } = await connected();
  const { id, token } = await add();
  expect(await api.call(getMe, {}, { token })).toMatchObject({ id });
});

test('all pages are fetched, and an unchanged list is not fetched again', async () => {
  const { api, addNurse: add } = await connected();
  for (let count = 0; count < 5; count++) await add();
  expect(await api.all(listNurses, { query: { limit: 2 } })).toHaveLength(5);

  const { etag } = await api.callIfChanged(listNurses, null);
  expect(await api.callIfChanged(listNurses, etag)).toBeNull();
  await add();
  expect((await api.callIfChanged(listNurses, etag)).value.items).toHaveLength(6);
});

test('an uploaded photo can be read back, and the token never leaves the API', async () => {
  const { api } = await connected();
  const { url } = await api.upload(uploadPhoto, new Blob([await jpeg()]));
  expect((await api.downloadPath(url)).type).toBe('image/jpeg');
  await expect(api.downloadPath('/icon.svg')).rejects.toThrow(RangeError);
});

const page = (status) => () =>
  new Response('<html>Wi-Fi login</html>', { status, headers: { 'content-type': 'text/html' } });

test.each([
  ['a Wi-Fi login page', page(200)],
  ['a proxy’s 401 page', page(401)],
  ['a gateway’s error page', page(502)],
  [
    'a redirect',
    () => Object.defineProperty(Response.json({}), 'url', { value: 'http://wifi.test/' }),
  ],
  ['a gateway’s own JSON', () => Response.json({ message: 'Forbidden' }, { status: 403 })],
])('%s is neither a success nor a refusal, and its clock is ignored', async (_name, answer) => {
  const answers = [];
  const api = clientOver(
    async () => answer(),
    (time) => answers.push(time),
  );
  await expect(api.call(setLanguage, { body: { language: 'en' } })).rejects.toMatchObject({
    kind: 'try_later',
    code: undefined,
  });
  expect(answers).toEqual([]);
});

test.each([
  [429, 'too_many_requests', 'try_later'],
  [503, 'unavailable', 'try_later'],
  [409, 'code_of_a_newer_server', 'refused'],
])('the server’s %d %s means %s', async (status, code, kind) => {
  const api = clientOver(async () => Response.json({ code }, { status }));
  await expect(api.call(getMe)).rejects.toMatchObject({ kind, code });
});

test('no network is offline, and silence is a reason to try later', async () => {
  const unplugged = clientOver(() => Promise.reject(new TypeError('Failed to fetch')));
  await expect(unplugged.call(getMe)).rejects.toMatchObject({ kind: 'offline' });

  const silent = clientOver(() => new Promise(() => undefined));
  await expect(silent.call(getMe, {}, { timeoutMs: 1 })).rejects.toMatchObject({
    kind: 'try_later',
  });
});

test('an upload that a proxy drops is not mistaken for being offline', async () => {
  const dropped = () => Promise.reject(new TypeError('Failed to fetch'));
  const proxied = clientOver((_url, { body }) => (body ? dropped() : Response.json({})));
  const photo = new Blob(['photo']);
  await expect(proxied.upload(uploadPhoto, photo)).rejects.toMatchObject({ kind: 'cut_off' });
  await expect(clientOver(dropped).upload(uploadPhoto, photo)).rejects.toMatchObject({
    kind: 'offline',
  });
});

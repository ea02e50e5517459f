import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '#services/server/core/settings';
import { openPush } from '#services/server/push/open-push';
import { serviceAccount as account } from '#tests/support/fakes/fake-fcm';

const web = {
  apiKey: 'key',
  projectId: account.project_id,
  messagingSenderId: '1',
  appId: '1:1:web:1',
  vapidKey: 'vapid',
};

/** Opening sends nothing: the library is loaded only with the first push. */
function openWith(files) {
  const folder = mkdtempSync(join(tmpdir(), 'nurse-push-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const environment = {};
  for (const [name, content] of Object.entries(files)) {
    environment[name] = join(folder, name);
    writeFileSync(
      environment[name],
      typeof content === 'string' ? content : JSON.stringify(content),
    );
  }
  return openPush(readSettings(environment));
}

test('a service account switches push on, and the web settings may have been saved by Notepad', () => {
  expect(openWith({ FIREBASE_WEB_CONFIG: web })).toBeNull();
  const saved = `\uFEFF${JSON.stringify({ ...web, authDomain: 'unused' })}\r\n`;
  expect(openWith({ FIREBASE_SERVICE_ACCOUNT: account, FIREBASE_WEB_CONFIG: saved }).web).toEqual(
    web,
  );
});

test('a wrong file stops the start with its cause, and never with the key', () => {
  const withWeb = (content) => ({
    FIREBASE_SERVICE_ACCOUNT: account,
    FIREBASE_WEB_CONFIG: content,
  });
  const cases = [
    [
      { FIREBASE_SERVICE_ACCOUNT: account.private_key },
      /FIREBASE_SERVICE_ACCOUNT .* \(not JSON in plain UTF-8\)\.$/,
    ],
    [
      { FIREBASE_SERVICE_ACCOUNT: { ...account, private_key: 'cut short' } },
      /lacks a valid private_key/,
    ],
    [withWeb({ ...web, vapidKey: undefined }), /FIREBASE_WEB_CONFIG names lacks a valid vapidKey/],
    [withWeb({ ...web, projectId: 'other' }), /different projects/],
  ];
  for (const [files, message] of cases) expect(() => openWith(files)).toThrow(message);
  expect(() =>
    openPush(readSettings({ FIREBASE_SERVICE_ACCOUNT: JSON.stringify(account) })),
  ).toThrow(/^FIREBASE_SERVICE_ACCOUNT must be the path of a readable JSON file \(E\w+\)\.$/);
});

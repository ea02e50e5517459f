import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { WebPushSettings } from '#types/push/push';
import { OperatorError } from '../core/operator-error';
import type { Push } from '../core/push-sender';
import type { Settings } from '../core/settings';
import { fcmSender } from './fcm';

const ServiceAccountFile = z.object({
  project_id: z.string().check(z.minLength(1)),
  client_email: z.string().check(z.minLength(1)),
  private_key: z.string().check(z.refine(isPrivateKey)),
});

/** Null when push is off. A bad file stops the start, rather than each push later. */
export function openPush(settings: Settings): Push | null {
  const { FIREBASE_SERVICE_ACCOUNT: keyFile, FIREBASE_WEB_CONFIG: webFile } = settings;
  if (!keyFile) return null;
  const account = readSetting('FIREBASE_SERVICE_ACCOUNT', ServiceAccountFile, () =>
    // Firebase's library reads this file again, and in just this way.
    readFileSync(keyFile, 'utf8'),
  );
  const web = webFile
    ? readSetting('FIREBASE_WEB_CONFIG', WebPushSettings, () =>
        new TextDecoder().decode(readFileSync(webFile)),
      )
    : null;
  if (web && web.projectId !== account.project_id)
    throw new OperatorError(
      'FIREBASE_WEB_CONFIG and FIREBASE_SERVICE_ACCOUNT are for different projects.',
    );
  return { send: fcmSender(keyFile), web };
}

function readSetting<Value>(name: string, schema: z.ZodMiniType<Value>, read: () => string): Value {
  const { data, error } = schema.safeParse(parseJson(name, read));
  if (!error) return data;
  const fields = error.issues.map((issue) => issue.path.join('.') || 'object').join(', ');
  throw new OperatorError(`The file that ${name} names lacks a valid ${fields}.`);
}

/** Neither the path nor the parser's message is repeated: either may hold the key itself. */
function parseJson(name: string, read: () => string): unknown {
  try {
    return JSON.parse(read());
  } catch (error) {
    const cause = (error as NodeJS.ErrnoException).code ?? 'not JSON in plain UTF-8';
    throw new OperatorError(`${name} must be the path of a readable JSON file (${cause}).`);
  }
}

function isPrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

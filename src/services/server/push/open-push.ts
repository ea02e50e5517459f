import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { WebPushSettings } from '#types/push';
import { OperatorError } from '../core/operator-error';
import type { Settings } from '../core/settings';
import { fcmSender, type PushSender } from './fcm';

export interface Push {
  send: PushSender;
  web: WebPushSettings | null;
}

const ServiceAccountFile = z.object({
  project_id: z.string().check(z.minLength(1)),
  client_email: z.string().check(z.minLength(1)),
  private_key: z.string().check(z.refine(isPrivateKey)),
});

/** Null when push is off. A bad file stops the start, rather than each push later. */
export function openPush(settings: Settings): Push | null {
  const account = readSetting(settings, 'FIREBASE_SERVICE_ACCOUNT', ServiceAccountFile);
  if (!account) return null;
  const { project_id: projectId, client_email: clientEmail, private_key: privateKey } = account;

  const web = readSetting(settings, 'FIREBASE_WEB_CONFIG', WebPushSettings);
  if (web && web.projectId !== projectId)
    throw new OperatorError(
      'FIREBASE_WEB_CONFIG and FIREBASE_SERVICE_ACCOUNT are for different projects.',
    );
  return { send: fcmSender({ projectId, clientEmail, privateKey }), web };
}

function readSetting<Value>(
  settings: Settings,
  name: 'FIREBASE_SERVICE_ACCOUNT' | 'FIREBASE_WEB_CONFIG',
  schema: z.ZodMiniType<Value>,
): Value | null {
  const path = settings[name];
  if (!path) return null;
  const { data, error } = schema.safeParse(readJson(name, path));
  if (!error) return data;
  const fields = error.issues.map((issue) => issue.path.join('.') || 'object').join(', ');
  throw new OperatorError(`The file that ${name} names lacks a valid ${fields}.`);
}

/** Neither the path nor the parser's message is repeated: either may hold the key itself. */
function readJson(name: string, path: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    const cause = (error as NodeJS.ErrnoException).code ?? 'not JSON';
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

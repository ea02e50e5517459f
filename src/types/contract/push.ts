import * as z from 'zod/mini';
import { roles } from '../accounts/account';
import { PushSettings, PushToken } from '../push/push';
import { operation } from './operation';

export const getPushSettings = operation({
  summary: 'Whether this server sends pushes, and what a browser needs to receive them',
  method: 'GET',
  path: '/push-settings',
  roles,
  openToInactive: true,
  response: PushSettings,
});

export const setPushToken = operation({
  summary: 'Send this account’s pushes to this device until it signs out; null stops them',
  method: 'PUT',
  path: '/me/push-token',
  roles,
  openToInactive: true,
  body: z.object({ pushToken: z.nullable(PushToken) }),
});

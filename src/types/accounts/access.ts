import * as z from 'zod/mini';
import { Id, MobilePhone, Name, Time } from '../core/fields';
import { Role } from './account';

/** How one person signs in, as a coordinator sees it. */
export const AccountAccess = z.object({
  id: Id,
  role: Role,
  owner: z.boolean(),
  name: z.nullable(z.string()),
  /** The sign-in number. Null once it has been released. */
  phone: z.nullable(z.string()),
  hasPassword: z.boolean(),
  /** Set while a one-time code can be redeemed. */
  codeExpiresAt: z.nullable(Time),
  /** How many devices are signed in. */
  devices: z.int(),
});
export type AccountAccess = z.infer<typeof AccountAccess>;

export const NewCoordinator = z.object({
  fullName: Name,
  phone: MobilePhone,
  owner: z.optional(z.boolean()),
});

export const SignInNumber = z.object({ phone: MobilePhone });

import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ApplicationStatus } from '../applications/application';
import { Id, MobilePhone, requiredText } from '../core/fields';

export const roles = ['applicant', 'nurse', 'coordinator'] as const;
export const Role = z.enum(roles);
export type Role = z.infer<typeof Role>;

export const languages = ['vi', 'en'] as const;
export const Language = z.enum(languages);
export type Language = z.infer<typeof Language>;

/** In NFC, because keyboards differ in how they compose the same accented letter. */
const TypedPassword = z
  .string()
  .check(z.normalize(), z.minLength(1), z.maxLength(limits.passwordLength.max));
export const NewPassword = TypedPassword.check(
  z.minLength(limits.passwordLength.min, 'password_short'),
);

export const Credentials = z.object({ phone: MobilePhone, password: TypedPassword });

export const Registration = z.object({
  phone: MobilePhone,
  password: NewPassword,
  consent: z.literal(true, 'consent'),
});

export const CodeRedemption = z.object({
  phone: MobilePhone,
  code: requiredText(40),
  password: NewPassword,
});

export const PasswordChange = z.object({ currentPassword: TypedPassword, password: NewPassword });

export const Me = z.object({
  id: Id,
  role: Role,
  applicationStatus: z.nullable(ApplicationStatus),
  /** The sign-in number. */
  phone: z.nullable(z.string()),
  name: z.nullable(z.string()),
  /** False only for a deactivated nurse. */
  active: z.boolean(),
  /** A coordinator who also decides prices, pay and who the coordinators are. */
  owner: z.boolean(),
  language: Language,
});
export type Me = z.infer<typeof Me>;

export const SignedIn = z.extend(Me, { token: z.string() });
export type SignedIn = z.infer<typeof SignedIn>;

/** Shown once and stored only as a hash, so it is null when a request is repeated. */
export const SignInCode = z.nullable(z.string());

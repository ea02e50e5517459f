import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Money } from '../billing/money';
import { Id, Name, SeenVersion, within } from '../core/fields';
import { ServiceType, serviceTypes } from '../sessions/service';
import { Duration } from '../sessions/session';

/** One service of a named package. Once booked, it is a package of the customer's. */
export const PackagePart = z.object({
  service: ServiceType,
  count: z.int().check(...within({ min: 1, max: limits.sessionsPerRequest })),
  durationMin: Duration,
  /** For all its sessions. */
  price: z.optional(z.nullable(Money)),
});
export type PackagePart = z.infer<typeof PackagePart>;

export const NewNamedPackage = z.object({
  name: Name,
  /** Each of another service, in the order in which they follow each other on a day. */
  parts: z.array(PackagePart).check(z.minLength(1), z.maxLength(serviceTypes.length)),
});
export type NewNamedPackage = z.infer<typeof NewNamedPackage>;

export const NamedPackageChanges = z.extend(z.partial(NewNamedPackage), { version: SeenVersion });

/** Something that the company sells, such as "Mẹ và bé 10 buổi". */
export const NamedPackage = z.object({
  id: Id,
  name: z.string(),
  parts: z.array(PackagePart),
  version: z.int(),
});
export type NamedPackage = z.infer<typeof NamedPackage>;

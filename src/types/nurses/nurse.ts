import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import {
  ClockTime,
  Day,
  DistrictCode,
  Id,
  MobilePhone,
  Name,
  optionalText,
  PhotoUrl,
  SeenVersion,
  setOf,
  Time,
  Weekday,
} from '../core/fields';
import { Kit, ServiceType } from '../sessions/service';

/** The part of each day in which a nurse works. With `until` before `from`, it passes midnight. */
export const Hours = z
  .object({ from: ClockTime, until: ClockTime })
  .check(z.refine(({ from, until }) => from !== until, { error: 'invalid', path: ['until'] }));
export type Hours = z.infer<typeof Hours>;

export const NurseProfile = z.object({
  userId: Id,
  fullName: z.string(),
  photoUrl: z.nullable(z.string()),
  phone: z.string(),
  districts: z.array(z.string()),
  skills: z.array(ServiceType),
  availableDays: z.array(Weekday),
  /** Null for any time of day. */
  availableHours: z.nullable(Hours),
  contractDate: Day,
  kits: z.array(Kit),
  /** Her practising licence, which only the office records. */
  licenceNumber: z.nullable(z.string()),
  licenceExpiresOn: z.nullable(Day),
  active: z.boolean(),
  /** False from the contract until the nurse has checked her districts, skills and days. */
  confirmed: z.boolean(),
  version: z.int(),
});
export type NurseProfile = z.infer<typeof NurseProfile>;

export const Rejection = z.object({ applicationId: Id, reason: z.string(), at: Time });
export type Rejection = z.infer<typeof Rejection>;

/** As the office sees her. `rejection` is set when her last application that was decided was rejected. */
export const NurseRecord = z.extend(NurseProfile, {
  rejection: z.nullable(Rejection),
  /** The application on which she was last contracted. Null for a nurse who was added directly. */
  applicationId: z.nullable(Id),
});
export type NurseRecord = z.infer<typeof NurseRecord>;

export const Kits = setOf(Kit).check(z.minLength(1, 'kit_required'));

const ownFields = {
  phone: MobilePhone,
  districts: setOf(DistrictCode).check(z.minLength(1)),
  skills: setOf(ServiceType).check(z.minLength(1)),
  availableDays: setOf(Weekday),
  availableHours: z.optional(z.nullable(Hours)),
};

export const NewNurse = z.object({
  ...ownFields,
  fullName: Name,
  contractDate: Day,
  kits: Kits,
  licenceNumber: z.optional(optionalText(limits.nameLength)),
  licenceExpiresOn: z.optional(z.nullable(Day)),
});
export type NewNurse = z.infer<typeof NewNurse>;

/** What a nurse may change herself. */
export const ProfileChanges = z.partial(
  z.object({ ...ownFields, photoUrl: z.nullable(PhotoUrl), version: SeenVersion }),
);

/** What a coordinator may change. */
export const NurseChanges = z.partial(z.extend(ProfileChanges, NewNurse.shape));
export type NurseChanges = z.infer<typeof NurseChanges>;

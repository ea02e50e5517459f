import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import {
  AnyPhone,
  blankable,
  Day,
  DistrictCode,
  Id,
  Name,
  optionalText,
  requiredText,
  SeenVersion,
  Time,
  within,
} from '../core/fields';
import { ServiceType } from '../sessions/service';

export const customerStatuses = ['open', 'active', 'finished', 'cancelled'] as const;
export const CustomerStatus = z.enum(customerStatuses);
export type CustomerStatus = z.infer<typeof CustomerStatus>;

export const Sex = z.enum(['female', 'male']);
export type Sex = z.infer<typeof Sex>;

/** The first baby's fields stand on the customer; twins and triplets repeat them in a list. */
export const Baby = z.object({
  babyName: z.nullable(z.string()),
  babyBirthDate: z.nullable(Day),
  babySex: z.nullable(Sex),
  birthWeightG: z.nullable(z.int()),
});
export type Baby = z.infer<typeof Baby>;

/** Why a baby is out of the company's care. She can come back. */
export const babyAwayReasons = ['in_hospital', 'passed_away', 'other'] as const;
export const BabyAway = z.enum(babyAwayReasons);
export type BabyAway = z.infer<typeof BabyAway>;

/** A baby of a customer. She keeps her position in the list for good, in care or out of it. */
export const BabyRecord = z.extend(Baby, { babyAway: z.nullable(BabyAway) });
export type BabyRecord = z.infer<typeof BabyRecord>;

const NamedBaby = z.object({ babyId: Id, ...BabyRecord.shape });

export const Customer = z.object({
  id: Id,
  /** The patient's name, for adult care. */
  motherName: z.string(),
  ...NamedBaby.shape,
  otherBabies: z.array(NamedBaby),
  /** Set while the baby is only expected. `babyBirthDate` then holds the same day. */
  dueDate: z.nullable(Day),
  phone: z.string(),
  /** Someone else to call, such as the father. */
  contactName: z.nullable(z.string()),
  contactPhone: z.nullable(z.string()),
  address: z.string(),
  district: z.string(),
  ward: z.nullable(z.string()),
  lat: z.nullable(z.number()),
  lng: z.nullable(z.number()),
  /** How to know the door, such as "green gate past the pharmacy". */
  landmark: z.nullable(z.string()),
  service: ServiceType,
  /** Private: never part of an offer. */
  notes: z.string(),
  /** The mother and baby note that an offer shows. */
  offerNote: z.string(),
  /** The main nurse. */
  nurseId: z.nullable(Id),
  nurseName: z.nullable(z.string()),
  status: CustomerStatus,
  openOfferId: z.nullable(Id),
  visitsDone: z.int(),
  /** Visits bought: cancelled ones and make-ups do not count. */
  visitsTotal: z.int(),
  consentAt: z.nullable(Time),
  erasedAt: z.nullable(Time),
  createdBy: Id,
  createdAt: Time,
  version: z.int(),
});
export type Customer = z.infer<typeof Customer>;

const BabyInput = z.partial(
  z.object({
    /** In an edit, which baby is meant. Without it, the position decides. */
    babyId: z.nullable(Id),
    babyName: optionalText(limits.nameLength),
    babyBirthDate: z.nullable(Day),
    babySex: z.nullable(Sex),
    birthWeightG: z.nullable(z.int().check(...within(limits.birthWeightG))),
    babyAway: z.nullable(BabyAway),
  }),
);
export type BabyInput = z.infer<typeof BabyInput>;

export const NewCustomer = z.object({
  motherName: Name,
  phone: AnyPhone,
  contactName: z.optional(optionalText(limits.nameLength)),
  contactPhone: z.optional(z.nullable(AnyPhone)),
  address: requiredText(limits.lineLength),
  district: DistrictCode,
  service: ServiceType,
  ...BabyInput.shape,
  otherBabies: z.optional(z.array(BabyInput).check(z.maxLength(limits.otherBabies))),
  ward: z.optional(z.nullable(z.string().check(z.regex(/^\d{5}$/, 'ward')))),
  lat: z.optional(z.nullable(z.number().check(...within({ min: -90, max: 90 })))),
  lng: z.optional(z.nullable(z.number().check(...within({ min: -180, max: 180 })))),
  landmark: z.optional(optionalText(limits.lineLength)),
  notes: z.optional(blankable(limits.notesLength)),
  offerNote: z.optional(blankable(limits.notesLength)),
  /** The family agreed to the company keeping this record. */
  consent: z.optional(z.boolean()),
});
export type NewCustomer = z.infer<typeof NewCustomer>;

export const CustomerChanges = z.extend(z.partial(NewCustomer), {
  version: SeenVersion,
  /** The address is only reworded, so its coordinates stand. */
  keepCoordinates: z.optional(z.boolean()),
});
export type CustomerChanges = z.infer<typeof CustomerChanges>;

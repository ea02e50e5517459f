import * as z from 'zod/mini';
import { limits } from '#shared/limits';

// A check's message is its FieldCode, which `shared/messages` puts into words.

export const Id = z.uuid();

const withinYears = z.refine<string>((value) => {
  const year = Number(value.slice(0, 4));
  return year >= limits.years.min && year <= limits.years.max;
}, 'out_of_range');

/** A moment, in ISO 8601, with or without its seconds. Answers are always in UTC. */
export const Time = z.string().check(
  z.overwrite<string>((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')),
  z.iso.datetime({ offset: true }),
  withinYears,
);

/** A calendar day, `2027-01-31`. Days are Vietnam's. */
export const Day = z.iso.date().check(withinYears);

/** A time of day in Vietnam, `09:30`. */
export const ClockTime = z.iso.time({ precision: -1 });

/** 0 is Sunday. */
export const Weekday = z.int().check(z.minimum(0), z.maximum(6));
export const everyWeekday: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** Trimmed, in NFC, and free of NUL, which PostgreSQL cannot store. */
export function text(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite<string>((value) => value.toWellFormed().replaceAll('\0', '').trim().normalize()),
    z.maxLength(maxLength),
  );
}

export function requiredText(maxLength: number): z.ZodMiniString<string> {
  return text(maxLength).check(z.minLength(1));
}

/** Blank text counts as none. */
export function optionalText(maxLength: number): z.ZodMiniType<string | null, string | null> {
  return z.nullable(text(maxLength)).check(z.overwrite<string | null>((value) => value || null));
}

/** Notes that are stored as blank when there are none, which a request may also say with null. */
export function blankable(maxLength: number): z.ZodMiniType<string, string | null> {
  return z.pipe(
    z.nullable(text(maxLength)),
    z.transform((value) => value ?? ''),
  );
}

export function within(range: { min: number; max: number }): z.core.$ZodCheck<number>[] {
  return [z.minimum(range.min, 'out_of_range'), z.maximum(range.max, 'out_of_range')];
}

/** A list without repeats. */
export function setOf<Item extends z.ZodMiniType>(item: Item): z.ZodMiniArray<Item> {
  return z.array(item).check(z.overwrite<z.output<Item>[]>((items) => [...new Set(items)]));
}

export const Name = requiredText(limits.nameLength);

/**
 * The one reader of phone numbers. "+84 91 234 5678", "84912345678" and "091.234.5678" all become
 * "0912345678", and "0082 10-5550-0123" becomes "+821055500123".
 */
export function normalizePhone(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/(?<=\d\s*)\(0\)|[\s.,'’()\p{Pd}−\p{Cf}]/gu, '')
    .replace(/^tel:/i, '')
    .replace(/^00(?=[1-9])/, '+')
    .replace(/^(?:\+84|84(?=\d{9,10}$))0?/, '0');
}

const TypedPhone = z.string().check(z.overwrite(normalizePhone), z.minLength(1));

export const MobilePhone = TypedPhone.check(z.regex(/^0[35789]\d{8}$/, 'mobile_phone'));

/** A customer's number: a mobile, a landline, or a foreign one with its country code (E.164). */
export const AnyPhone = TypedPhone.check(
  z.regex(/^(?:0[35789]\d{8}|02\d{9}|\+[1-9]\d{7,14})$/, 'phone'),
);

/** The official code of a former district: `770` is District 3. */
export const DistrictCode = z.string().check(z.minLength(1), z.regex(/^\d{3}$/, 'district'));

/** A path from the server's root, as `POST /photos` answers it. */
export const PhotoUrl = requiredText(limits.lineLength);

/** The record's version as the sender saw it. A save over a later one is refused as `stale`. */
export const SeenVersion = z.optional(z.int32());

export const ById = z.object({ id: Id });

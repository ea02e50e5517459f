import type { FieldError } from '#types/core/problem';
import type { PackagePart } from '#types/packages/named-package';
import { type ServiceType, serviceTypes } from '#types/sessions/service';
import { partErrors } from './parts';
import { usualMinutes } from './typed-package';

export interface TypedPart {
  service: ServiceType;
  count: string;
  durationMin: string;
}

/** A part in a form that may also ask for its price. */
export interface PricedPart extends TypedPart {
  price: string;
}

export function typePart({ service, count, durationMin, price }: PackagePart): PricedPart {
  return {
    service,
    count: String(count),
    durationMin: String(durationMin),
    price: String(price ?? ''),
  };
}

/** What is not a whole number reads as 0, which no count or length may be. */
export function readPart({ service, count, durationMin }: TypedPart): PackagePart {
  const read = (typed: string): number => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : 0);
  return { service, count: read(count), durationMin: read(durationMin) };
}

/** For a form whose first service has fields of its own, and the rest a list. */
export function followingPartErrors(
  typed: TypedPart & { parts: readonly TypedPart[] },
): FieldError[] {
  return partErrors([typed, ...typed.parts].map(readPart)).flatMap(({ field, code }) => {
    const [, index, name] = field.split('.');
    return index === '0' ? [] : { field: `parts.${Number(index) - 1}.${name}`, code };
  });
}

/** The first service that is not yet among them, as many times as the last. */
export function partAfter(parts: readonly TypedPart[]): PricedPart | undefined {
  const service = serviceTypes.find((type) => parts.every((part) => part.service !== type));
  const count = parts.at(-1)?.count ?? '10';
  return service && { service, count, durationMin: String(usualMinutes[service]), price: '' };
}

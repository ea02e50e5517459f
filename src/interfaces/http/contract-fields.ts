import type * as z from 'zod/mini';

export type Trim = (value: unknown) => unknown;

type Fields = Record<string, unknown>;

const asItIs: Trim = (value) => value;

/**
 * Makes a function that keeps only the fields that a schema names, at every depth, so that no column
 * reaches a caller by being spread into an answer. Parsing would also refuse an odd stored value.
 */
export function trimmerOf(schema: z.core.$ZodType): Trim {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case 'object':
      return objectTrimmer(def.shape);
    case 'array':
      return arrayTrimmer(trimmerOf(def.element));
    case 'nullable':
    case 'optional': {
      const trim = trimmerOf(def.innerType);
      return trim === asItIs ? trim : (value) => value && trim(value);
    }
    case 'union':
      return 'discriminator' in def
        ? unionTrimmer(def as z.core.$ZodDiscriminatedUnionDef)
        : asItIs;
    default:
      return asItIs;
  }
}

/** Nearly every answer has nothing to drop, and copying it would cost a tenth of a read's time. */
function objectTrimmer(shape: z.core.$ZodShape): Trim {
  const names = new Set(Object.keys(shape));
  const nested = Object.entries(shape)
    .map(([name, schema]) => ({ name, trim: trimmerOf(schema) }))
    .filter(({ trim }) => trim !== asItIs);
  return (value) => {
    let fields = value as Fields;
    if (!Object.keys(fields).every((name) => names.has(name)))
      fields = Object.fromEntries(Object.entries(fields).filter(([name]) => names.has(name)));
    for (const { name, trim } of nested) {
      const trimmed = trim(fields[name]);
      if (trimmed !== fields[name]) fields = { ...fields, [name]: trimmed };
    }
    return fields;
  };
}

function arrayTrimmer(trim: Trim): Trim {
  if (trim === asItIs) return trim;
  return (value) => {
    const items = value as unknown[];
    const trimmed = items.map(trim);
    return trimmed.every((item, index) => item === items[index]) ? items : trimmed;
  };
}

function unionTrimmer({ options, discriminator }: z.core.$ZodDiscriminatedUnionDef): Trim {
  const trimmers = new Map<unknown, Trim>(
    options.flatMap((option) => {
      const trim = trimmerOf(option);
      return [...(option._zod.propValues?.[discriminator] ?? [])].map(
        (kind) => [kind, trim] as const,
      );
    }),
  );
  return (value) => trimmers.get((value as Fields)[discriminator])?.(value);
}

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
    case 'array': {
      const trim = trimmerOf(def.element);
      return (items) => (items as unknown[]).map(trim);
    }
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

function objectTrimmer(shape: z.core.$ZodShape): Trim {
  const fields = Object.entries(shape).map(([name, schema]) => ({ name, trim: trimmerOf(schema) }));
  // Copies of one blank share its layout, which is what makes them quick to fill and to send.
  const blank: Fields = Object.fromEntries(fields.map(({ name }) => [name, undefined]));
  return (value) => {
    const trimmed = { ...blank };
    for (const { name, trim } of fields) trimmed[name] = trim((value as Fields)[name]);
    return trimmed;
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

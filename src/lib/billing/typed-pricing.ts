import * as z from 'zod/mini';
import type { Language } from '#types/accounts/account';
import type { PaymentMethod } from '#types/billing/account';
import { Money, PositiveMoney } from '#types/billing/money';
import type { PartPrice, Pricing, Quote } from '#types/billing/price';
import type { SessionEdit } from '#types/booking/change';
import type { FieldError } from '#types/core/problem';
import type { PackagePart } from '#types/packages/named-package';
import { quoteMessages } from '#shared/messages/billing/desk';
import { groupBy } from '../core/collections';
import { validate } from '../core/validation';
import { describeBalance } from './ledger';
import { formatMoney, shareOf, splitInProportion, sumOf } from './money';
import { optionalTypedMoney, typedMoney } from './typed-money';

/** The money side of the booking form, as it is typed. */
export interface TypedPricing {
  price: string;
  direction: 'discount' | 'surcharge';
  adjustment: string;
  reason: string;
  deposit: string;
  method: PaymentMethod;
}

/**
 * The prices that the form gives its new sessions: a typed one, shared out by their number, or else
 * a named package's, in proportion if more or fewer are booked. The price list covers the rest.
 */
export function givenPrices(
  typedPrice: string,
  sessions: readonly SessionEdit[],
  parts: readonly PackagePart[],
): PartPrice[] {
  const added = sessions.flatMap((session) => (session.kind === 'add' ? session.service : []));
  const counts = [...groupBy(added, (service) => service)].map(([service, { length }]) => ({
    service,
    length,
  }));
  const typed = typedMoney(Money).safeParse(typedPrice).data;
  const shares = splitInProportion(
    typed ?? 0,
    counts.map(({ length }) => length),
  );
  return counts.flatMap(({ service, length }, index) => {
    if (typed !== undefined) return { service, price: shares[index] ?? 0 };
    const part = parts.find((named) => named.service === service);
    return part?.price == null ? [] : { service, price: shareOf(part.price, length, part.count) };
  });
}

/** "10%" becomes its amount, and anything else stays as it was typed. */
function resolvePercent(typed: string, whole: number): string {
  const [, units, tenth = '0'] = /^\s*(\d{1,3})(?:[.,](\d))?\s*%\s*$/.exec(typed) ?? [];
  return units ? String(shareOf(whole, Number(units + tenth), 1000)) : typed;
}

const Amounts = z.object({
  price: optionalTypedMoney(Money),
  adjustment: optionalTypedMoney(PositiveMoney),
  deposit: optionalTypedMoney(PositiveMoney),
});

/** The discount and the deposit, as far as they can be read, and what is wrong with the fields. */
export function readPricing(
  typed: TypedPricing,
  quote: Quote | null,
): { pricing: Pricing; errors: FieldError[] } {
  const whole = sumOf(quote?.prices ?? [], ({ price }) => price);
  const adjustment = whole > 0 ? resolvePercent(typed.adjustment, whole) : '';
  const read = validate(Amounts, { ...typed, adjustment });
  if (read.errors) return { pricing: {}, errors: read.errors };

  const size = read.value.adjustment ?? 0;
  const amount = typed.direction === 'discount' ? -size : size;
  if (whole + amount < 0)
    return { pricing: {}, errors: [{ field: 'adjustment', code: 'out_of_range' }] };
  const { deposit } = read.value;
  return {
    pricing: {
      adjustment: size > 0 ? { amount, reason: typed.reason } : undefined,
      deposit: deposit ? { amount: deposit, method: typed.method } : undefined,
    },
    errors: size > 0 && !typed.reason.trim() ? [{ field: 'reason', code: 'required' }] : [],
  };
}

/** "Thành tiền 1.800.000 ₫ · Sau đó: Còn nợ 800.000 ₫". Null if the balance stays as it is. */
export function describeQuote(
  quote: Quote | null,
  language: Language,
  pricing: Pricing = {},
): string | null {
  const [adjustment, deposit] = [pricing.adjustment?.amount ?? 0, pricing.deposit?.amount ?? 0];
  if (!quote?.charge && !deposit) return null;
  const words = quoteMessages[language];
  const charge = (quote?.charge ?? 0) + adjustment;
  const balance = (quote?.balance ?? 0) + adjustment - deposit;
  const size = formatMoney(Math.abs(charge), language);
  return `${charge < 0 ? words.less(size) : words.total(size)} · ${words.afterwards(describeBalance(balance, language))}`;
}

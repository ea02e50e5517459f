import {
  type Clue,
  clues,
  type Payer,
  type PayerSuggestion,
  type StatementLine,
  type Transfer,
} from '#types/statements/statement';
import { groupBy } from '../core/collections';
import { dayOf, daysBetween, toIso } from '../time/vietnam-time';
import type { Payers } from './payers';

/** A bank may post a transfer after a weekend, and the office may enter it long after it came. */
export const HAND_ENTRY_DAYS = { before: 4, after: 14 };
const MOST_SUGGESTIONS = 3;

/** A phone outweighs a name with the right amount, and a code outweighs everything. */
const weights: Record<Clue | 'sameAs' | 'owes', number> = {
  code: 32,
  phone: 16,
  name: 8,
  sameAs: 4,
  amount: 2,
  owes: 1,
};

/** A standing transfer that the office entered, and that no statement has shown yet. */
export interface HandEntry {
  id: string;
  customerId: string;
  amount: number;
  paidAt: number;
}

type Open = Transfer & { sender: string };

export type Verdict = Pick<StatementLine, 'status' | 'customer' | 'suggestions'>;

function weightOf({ customer, clues, sameAs }: PayerSuggestion): number {
  const others = (sameAs ? weights.sameAs : 0) + (customer.balance > 0 ? weights.owes : 0);
  return clues.reduce((sum, clue) => sum + weights[clue], others);
}

export function suggestionOf(
  customer: Payer,
  found: Set<Clue>,
  entry?: HandEntry,
): PayerSuggestion {
  return {
    customer,
    clues: clues.filter((clue) => found.has(clue)),
    sameAs: entry ? { paymentId: entry.id, paidAt: toIso(entry.paidAt) } : null,
  };
}

/** Says whose each new transfer of a file is or, where that takes a person, whose it may be. */
export class Matcher {
  private readonly entries: Map<number, HandEntry[]>;
  private readonly coded = new Map<Open, Payer>();
  /** Each entry by hand answers for one transfer with its customer's code, the nearest in time. */
  private readonly twins = new Map<Open, HandEntry>();
  private readonly taken = new Set<HandEntry>();

  constructor(
    transfers: readonly Open[],
    private readonly payers: Payers,
    entries: readonly HandEntry[],
  ) {
    this.entries = groupBy(entries, ({ amount }) => amount);
    const pairs = transfers.flatMap((transfer) => {
      const [payer, another] = payers.withCodeIn(transfer.message);
      if (!payer || another) return [];
      this.coded.set(transfer, payer);
      return this.entriesNear(transfer, payer).map((near) => ({ transfer, ...near }));
    });
    for (const { transfer, entry } of pairs.sort((a, b) => a.days - b.days)) {
      if (this.twins.has(transfer) || this.taken.has(entry)) continue;
      this.twins.set(transfer, entry);
      this.taken.add(entry);
    }
  }

  verdictOn(transfer: Open): Verdict {
    const [customer, twin] = [this.coded.get(transfer), this.twins.get(transfer)];
    if (customer && !twin) return { status: 'matched', customer, suggestions: [] };
    const suggestions = customer
      ? [suggestionOf(customer, new Set(['code']), twin)]
      : this.suggestionsFor(transfer);
    return { status: 'undecided', customer: null, suggestions };
  }

  suggestionsFor(transfer: Open): PayerSuggestion[] {
    const found = this.payers.cluesIn(transfer.message, transfer.sender, transfer.amount);
    const nearest = new Map<Payer, HandEntry>();
    for (const { entry } of this.entriesNear(transfer).sort((a, b) => a.days - b.days)) {
      const payer = this.payers.get(entry.customerId);
      if (payer && !nearest.has(payer) && !this.taken.has(entry)) nearest.set(payer, entry);
    }
    // Many families pay the same price, so others' entries matter only where the words name nobody.
    const isNamed = [...found.values()].some((hers) => [...hers].some((clue) => clue !== 'amount'));
    return [...new Set([...found.keys(), ...(isNamed ? [] : nearest.keys())])]
      .map((payer) => suggestionOf(payer, found.get(payer) ?? new Set(), nearest.get(payer)))
      .sort((a, b) => weightOf(b) - weightOf(a))
      .slice(0, MOST_SUGGESTIONS);
  }

  private entriesNear(transfer: Open, payer?: Payer): { entry: HandEntry; days: number }[] {
    return (this.entries.get(transfer.amount) ?? [])
      .filter(({ customerId }) => !payer || customerId === payer.id)
      .flatMap((entry) => {
        const later = daysBetween(transfer.paidOn, dayOf(entry.paidAt));
        const isNear = later >= -HAND_ENTRY_DAYS.before && later <= HAND_ENTRY_DAYS.after;
        return isNear ? { entry, days: Math.abs(later) } : [];
      });
  }
}

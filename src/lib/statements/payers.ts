import type { Clue, Payer } from '#types/statements/statement';
import { distinct, groupBy } from '../core/collections';
import { phonesOf } from '../customers/identity';
import { fold } from '../text/search';

/** A name or a phone with a bank's stray spaces in it falls into no more pieces than this. */
const MOST_PIECES = 6;
/** An amount that more customers owe points at none of them. */
const MOST_WITH_AMOUNT = 3;
/** "Hà" or "Lan" alone is in too many messages. */
const SHORTEST_NAME = 6;

export interface KnownPayer extends Payer {
  contactName: string | null;
  contactPhone: string | null;
}

/** Each run of whole words or of whole numbers, without the spaces in it. */
function phrasesIn(text: string): string[] {
  const phrases: string[] = [];
  for (const run of fold(text).match(/[a-z][^\d]*|\d[\d .]*/g) ?? []) {
    const pieces = run.match(/[a-z]+|\d+/g) ?? [];
    for (const start of pieces.keys()) {
      let phrase = '';
      for (const piece of pieces.slice(start, start + MOST_PIECES)) phrases.push((phrase += piece));
    }
  }
  return phrases;
}

function phrasesOf(payer: KnownPayer): { phrase: string; clue: Clue; payer: KnownPayer }[] {
  const names = [payer.name, payer.contactName ?? '']
    .map((name) => fold(name).replace(/[^a-z]/g, ''))
    .filter((name) => name.length >= SHORTEST_NAME);
  const phones = phonesOf(payer).flatMap((phone) => [phone, `84${phone.slice(1)}`]);
  return [
    ...names.map((phrase) => ({ phrase, clue: 'name' as const, payer })),
    ...phones.map((phrase) => ({ phrase, clue: 'phone' as const, payer })),
  ];
}

/** Finds the customers whom a transfer may be from. */
export class Payers {
  private readonly byId: Map<string, KnownPayer>;
  private readonly byPhrase: Map<string, ReturnType<typeof phrasesOf>>;
  private readonly byBalance: Map<number, KnownPayer[]>;

  constructor(
    payers: readonly KnownPayer[],
    /** The ids of the customers whose payment codes are in a message. */
    private readonly holdersIn: (message: string) => readonly string[],
  ) {
    this.byId = new Map(payers.map((payer) => [payer.id, payer]));
    this.byPhrase = groupBy(payers.flatMap(phrasesOf), ({ phrase }) => phrase);
    this.byBalance = groupBy(payers, ({ balance }) => balance);
  }

  get(id: string): KnownPayer | undefined {
    return this.byId.get(id);
  }

  withCodeIn(message: string): Payer[] {
    return distinct(this.holdersIn(message).map((id) => this.byId.get(id)));
  }

  /** Each customer whom the words or, failing those, the amount point at, with what does. */
  cluesIn(message: string, sender: string, amount: number): Map<Payer, Set<Clue>> {
    const found = new Map<Payer, Set<Clue>>();
    const add = (payer: Payer, clue: Clue): unknown =>
      found.set(payer, (found.get(payer) ?? new Set<Clue>()).add(clue));
    for (const payer of this.withCodeIn(message)) add(payer, 'code');
    for (const phrase of phrasesIn(`${message} ${sender}`))
      for (const { payer, clue } of this.byPhrase.get(phrase) ?? []) add(payer, clue);
    for (const payer of found.keys()) if (payer.balance === amount) add(payer, 'amount');
    const owing = found.size > 0 ? [] : (this.byBalance.get(amount) ?? []);
    if (owing.length <= MOST_WITH_AMOUNT) for (const payer of owing) add(payer, 'amount');
    return found;
  }
}

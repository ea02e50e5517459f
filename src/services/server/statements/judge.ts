import type { ImportProblem } from '#types/imports/import';
import type { StatementLine } from '#types/statements/statement';
import { groupBy } from '#lib/core/collections';
import type { Row } from '#lib/imports/row';
import { type Credit, readCredit } from '#lib/statements/credit-row';
import { identifier, type Identity, recognise } from '#lib/statements/identity';
import { Matcher, type Verdict } from '#lib/statements/matching';
import type { Work } from '../core/context';
import { inSlices } from '../core/pacing';
import { digest } from '../core/secrets';
import { type KnownTransfer, loadHandEntries, loadKnownTransfers, loadPayers } from './load';

const ROWS_AT_ONCE = 500;

interface NamedCredit extends Credit {
  id: string;
  identity: Identity;
}

export interface Judged {
  lines: StatementLine[];
  /** One for each line that awaits a person. */
  questions: ImportProblem[];
}

/** A transfer that is on two sheets of a workbook is one, as it is in two files. */
export async function readCredits(
  rows: readonly Row[],
  today: string,
): Promise<{ credits: NamedCredit[]; debits: number }> {
  const credits = new Map<string, NamedCredit>();
  let debits = 0;
  for (const ofSheet of groupBy(rows, ({ sheet }) => sheet).values()) {
    const identify = identifier(digest);
    for await (const slice of inSlices(ofSheet, ROWS_AT_ONCE)) {
      for (const row of slice) {
        const credit = readCredit(row, today);
        if (credit) {
          const identity = identify(credit);
          credits.set(identity.id, Object.assign(credit, { id: identity.id, identity }));
        } else if (row.isGood) debits++;
      }
    }
  }
  return { credits: [...credits.values()], debits };
}

function questionOn({ row }: Credit, { suggestions: [best] }: Verdict): ImportProblem {
  return row.remark('message', best?.sameAs ? 'maybe_recorded' : 'unmatched');
}

/** Says what is to become of each credit. It writes nothing. */
export async function judge(work: Work, credits: readonly NamedCredit[]): Promise<Judged> {
  const judged: Judged = { lines: [], questions: [] };
  const dates = credits.map(({ paidOn }) => paidOn).sort();
  const [firstDay, lastDay] = [dates[0], dates.at(-1)];
  if (!firstDay || !lastDay) return judged;

  const days = { firstDay, lastDay };
  const identities = credits.map(({ identity }) => identity);
  const known = recognise(identities, await loadKnownTransfers(work, days));
  const entries = await loadHandEntries(work, days);
  const payers = await loadPayers(
    work,
    days,
    credits.map(({ message }) => message),
    [...known.values(), ...entries].map(({ customerId }) => customerId),
  );
  const matcher = new Matcher(
    credits.filter(({ id }) => !known.has(id)),
    payers,
    entries,
  );

  function verdictOnKnown(credit: NamedCredit, { customerId, voidedAt }: KnownTransfer): Verdict {
    if (customerId && voidedAt === null)
      return { status: 'recorded', customer: payers.get(customerId) ?? null, suggestions: [] };
    const status = customerId ? 'voided' : 'set_aside';
    return { status, customer: null, suggestions: matcher.suggestionsFor(credit) };
  }

  for await (const slice of inSlices(credits, ROWS_AT_ONCE)) {
    for (const credit of slice) {
      const { id, row, paidOn, clock, amount, message, reference, sender } = credit;
      const same = known.get(id);
      const verdict = same ? verdictOnKnown(credit, same) : matcher.verdictOn(credit);
      const transfer = { id: same?.id ?? id, paidOn, clock, amount, message, reference };
      judged.lines.push(Object.assign(transfer, verdict, { row: row.number, sender }));
      if (verdict.status === 'undecided') judged.questions.push(questionOn(credit, verdict));
    }
  }
  return judged;
}

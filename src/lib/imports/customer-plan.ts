import { NewCustomer } from '#types/customers/customer';
import type { Difference } from '#types/imports/import';
import type { DayRange } from '#types/leave/leave';
import {
  type BabyFacts,
  combineDetails,
  isBabyField,
  isSameBaby,
  knownBabies,
} from '../customers/combine';
import { isSameName } from '../customers/identity';
import type { CustomerEntry } from './customer-row';
import { customerDifferences, differenceIn } from './differences';
import {
  hasSessionsToCome,
  isRestOf,
  type KnownCustomer,
  type KnownPackage,
  packageDifferences,
  startsLike,
  startsOnSameDay,
} from './known-packages';
import { moneyOf } from './new-money';
import type { RowPackage } from './package-cells';
import { hasStarted, restOf } from './remaining-package';
import type { Rows } from './same-customer';
import { twinsIn } from './twins';

export interface Records {
  now: number;
  closures: readonly DayRange[];
  /** Whether an erased customer was booked as this row is. */
  wasErased: (entry: CustomerEntry) => boolean;
  nurseName: (id: string | null | undefined) => string | undefined;
}

/** A row that brings something new. */
export interface Addition extends CustomerEntry {
  /** Only those that she does not have yet. */
  packages: RowPackage[];
  /** Only if it is not in her account, or in a row above, already. */
  money: CustomerEntry['money'];
  /** The row whose package this one shares, as a twin's does. They stand or fall together. */
  shares?: CustomerEntry;
}

/** What one customer's rows add to the records. */
export interface CustomerPlan {
  /** Her record, if she has one. An import changes none of its details, but may add a twin. */
  known: KnownCustomer | undefined;
  additions: Addition[];
}

function scheduleOf({ nurse }: CustomerEntry, plan: RowPackage): string {
  return JSON.stringify([plan, nurse?.userId]);
}

function isTwinOf(entry: CustomerEntry, other: CustomerEntry): boolean {
  const theirs = knownBabies(other.customer);
  const isNew = knownBabies(entry.customer).some(
    (baby) => !theirs.some((their) => isSameBaby(baby, their)),
  );
  return isNew && theirs.length > 0;
}

/** Takes one customer's rows in order, each against her records and the rows above it. */
class Judge {
  readonly additions: Addition[] = [];
  readonly known: KnownCustomer | undefined;
  /** Of all her records: 1.0.0 made one for each row. */
  private readonly stored: KnownPackage[];
  private readonly babies: BabyFacts[];

  constructor(
    private readonly rows: Rows,
    /** The customers who have one of the rows' phones, oldest first. */
    private readonly withPhone: readonly KnownCustomer[],
    private readonly records: Records,
  ) {
    const { motherName } = rows[0].customer;
    const hers = withPhone.filter(({ details }) => isSameName(details.motherName, motherName));
    this.known = hers[0];
    this.stored = hers.flatMap(({ packages }) => packages);
    this.babies = hers.flatMap(({ details }) => knownBabies(details));
  }

  take(entry: CustomerEntry): void {
    const { row, customer, nurse, isRenewal } = entry;
    const addition: Addition = {
      row,
      customer,
      nurse,
      isRenewal,
      packages: [],
      money: undefined,
      shares: undefined,
      twins: this.known && twinsIn(entry, this.rows, this.babies),
    };
    const differences = this.known ? customerDifferences(this.known.details, entry.customer) : [];
    for (const plan of entry.packages) {
      if (this.isStored(entry, plan, differences) || this.isAbove(addition, plan)) continue;
      this.refuseIfUnclear(entry, plan, differences);
      addition.packages.push(plan);
    }
    addition.money = moneyOf(entry, addition, this.additions, this.known);
    if (this.known) this.takeForKnown(this.known, addition, differences);
    else this.takeForNew(addition);
  }

  private isStored(entry: CustomerEntry, plan: RowPackage, differences: Difference[]): boolean {
    const { closures, nurseName } = this.records;
    const exact = this.stored.find((known) => startsLike(known, plan));
    if (!exact && this.stored.some((known) => isRestOf(known, plan, closures))) return true;
    const sameDay = entry.isRenewal
      ? undefined
      : this.stored.find((known) => startsOnSameDay(known, plan));
    const stored = exact ?? sameDay;
    if (!stored) return false;

    const nurseIds = [stored.origin?.nurseId, this.known?.nurseId];
    differences.push(...packageDifferences(stored, plan));
    if (!nurseIds.includes(entry.nurse?.userId))
      differences.push(
        ...differenceIn('nurse', nurseName(nurseIds.find(Boolean)), entry.nurse?.fullName),
      );
    return true;
  }

  /** Whether a row above books this package already. One of the same service must be a renewal. */
  private isAbove(addition: Addition, plan: RowPackage): boolean {
    const above = this.additions.flatMap((other) =>
      other.packages
        .filter(({ service }) => service === plan.service)
        .map((its) => ({ other, its })),
    );
    const same = above.find(
      ({ other, its }) => scheduleOf(other, its) === scheduleOf(addition, plan),
    );
    addition.shares ??= same?.other;
    if (same) return true;

    for (const { other, its } of above) {
      const isSameDay = its.firstDay === plan.firstDay;
      const isMeant = addition.isRenewal || isTwinOf(addition, other);
      const hints = { otherRow: other.row.number };
      if (isSameDay && its.clock === plan.clock)
        addition.row.refuse('motherName', 'repeated', hints);
      else if (!isMeant)
        addition.row.refuse('motherName', isSameDay ? 'repeated' : 'second_package', hints);
    }
    return false;
  }

  private refuseIfUnclear(entry: CustomerEntry, plan: RowPackage, differences: Difference[]): void {
    const { closures, now } = this.records;
    const running = this.stored.find(
      (known) => known.service === plan.service && hasSessionsToCome(known, now),
    );
    if (running && !entry.isRenewal) {
      entry.row.refuse('motherName', 'still_booked', {
        customerId: this.known?.id,
        differences: [...packageDifferences(running, plan), ...differences],
      });
    }
    if (hasStarted(plan, closures, now)) {
      // With a count of its own for what is left, the row's start date tells only the next day.
      const rest = restOf({ ...plan, count: plan.count + plan.usedBefore }, closures, now);
      const remaining = rest && plan.usedBefore > 0 ? { ...rest, count: plan.count } : rest;
      entry.row.refuse('firstDay', 'in_past', { remaining });
    }
  }

  private takeForKnown(known: KnownCustomer, addition: Addition, differences: Difference[]): void {
    const { row, packages, twins = [] } = addition;
    if (!row.isGood) return;
    const hints = {
      customerId: known.id,
      differences: differences.filter(({ field }) => twins.length === 0 || !isBabyField(field)),
    };
    if (twins.length > 0) row.warn('babyName', 'twin_added');
    if (packages.length > 0) row.warn('motherName', 'known_customer', hints);
    else if (hints.differences.length > 0) row.warn('motherName', 'differs', hints);
    if (packages.length > 0 || twins.length > 0 || addition.money) this.additions.push(addition);
    this.babies.push(...twins);
  }

  private takeForNew(addition: Addition): void {
    const { row, customer, packages } = addition;
    const [first] = this.additions;
    if (!addition.isRenewal && this.records.wasErased(addition)) {
      if (packages.length > 0) row.refuse('motherName', 'erased');
      else row.warn('motherName', 'maybe_erased');
    }
    const [other] = this.withPhone;
    if (other && addition.row === this.rows[0].row)
      row.warn('phone', 'same_phone', { names: [other.details.motherName], customerId: other.id });
    if (!first) {
      if (row.isGood) this.additions.push(addition);
      return;
    }

    const before = detailsFrom(this.additions);
    const after = row.check(NewCustomer, combineDetails(before, customer));
    if (!after || !row.isGood) return;
    const lost = [
      ...customerDifferences(after, customer),
      ...(packages.length > 0 || addition.shares
        ? []
        : differenceIn('service', before.service, customer.service)),
    ];
    if (lost.length > 0)
      row.warn('motherName', 'rows_differ', { otherRow: first.row.number, differences: lost });
    const addsDetails = customerDifferences(before, after).length > 0;
    if (packages.length > 0 || addition.money || addsDetails) this.additions.push(addition);
  }
}

/** A new customer as all her rows describe her. */
export function detailsFrom(additions: readonly Addition[]): NewCustomer {
  return additions.map(({ customer }) => customer).reduce(combineDetails);
}

/** Gives problems and warnings to one customer's rows, and finds what the good ones add. */
export function planCustomer(
  rows: Rows,
  withPhone: readonly KnownCustomer[],
  records: Records,
): CustomerPlan {
  const judge = new Judge(rows, withPhone, records);
  for (const entry of rows) judge.take(entry);
  return { known: judge.known, additions: judge.additions };
}

/** The additions that are left once later checks have refused some. */
export function goodAdditions({ additions }: CustomerPlan): Addition[] {
  for (const { row, shares } of additions) {
    if (shares && !shares.row.isGood)
      row.refuse('motherName', 'shares_bad_row', { otherRow: shares.row.number });
  }
  return additions.filter(({ row }) => row.isGood);
}

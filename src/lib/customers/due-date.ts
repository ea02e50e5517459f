import type { Customer } from '#types/customers/customer';

/** A birth date in the future is a due date, and stays one until someone changes or confirms it. */
export function dueDateOf(
  babyBirthDate: string | null,
  today: string,
  before?: Pick<Customer, 'dueDate'>,
): string | null {
  if (babyBirthDate === null) return null;
  return babyBirthDate > today || babyBirthDate === before?.dueDate ? babyBirthDate : null;
}

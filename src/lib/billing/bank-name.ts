import { banks } from '#shared/billing/banks';

/** A bank that is newer than the list is shown by its number. */
export function bankName(bin: string): string {
  return banks.find((bank) => bank.bin === bin)?.name ?? bin;
}

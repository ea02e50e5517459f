import { randomUUID } from 'node:crypto';

/**
 * A version 7 UUID: the time, then 74 random bits. Rows made together then share index pages,
 * where wholly random ids make each one dirty a page of its own.
 */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

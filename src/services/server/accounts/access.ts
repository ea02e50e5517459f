import type { Operation } from '#types/contract/operation';
import type { Actor } from '../core/context';

/** Why the contract keeps this person from an operation, if it does. Records are checked later. */
export function whyBarred(operation: Operation, actor: Actor): 'forbidden' | 'inactive' | null {
  if (!actor.active && operation.openToInactive) return null;
  if (operation.roles !== 'public' && !operation.roles.includes(actor.role)) return 'forbidden';
  if (operation.ownersOnly && actor.role === 'coordinator' && !actor.owner) return 'forbidden';
  return actor.active ? null : 'inactive';
}

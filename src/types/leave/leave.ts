import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Day, Id, Name, optionalText } from '../core/fields';

/** Both days are included. */
export const DayRange = z.object({ firstDay: Day, lastDay: Day });
export type DayRange = z.infer<typeof DayRange>;

export const leaveKinds = ['sick', 'personal'] as const;
export const LeaveKind = z.enum(leaveKinds);
export type LeaveKind = z.infer<typeof LeaveKind>;

/** Days on which one nurse does not work. */
export const Leave = z.object({
  id: Id,
  nurseId: Id,
  ...DayRange.shape,
  kind: LeaveKind,
  note: z.nullable(z.string()),
});
export type Leave = z.infer<typeof Leave>;

/** How many scheduled visits on those days still wait for a decision. */
const affectedVisits = z.int();

export const LeaveWithSessions = z.extend(Leave, { affectedVisits });
export type LeaveWithSessions = z.infer<typeof LeaveWithSessions>;

export const NewLeave = z.object({
  /** A coordinator names the nurse; a nurse's leave is her own. */
  nurseId: z.optional(Id),
  ...DayRange.shape,
  kind: LeaveKind,
  note: z.optional(optionalText(limits.lineLength)),
});
export type NewLeave = z.infer<typeof NewLeave>;

export const NewClosure = z.object({ name: Name, ...DayRange.shape });
export type NewClosure = z.infer<typeof NewClosure>;

/** Days on which the whole company rests, such as Tết. */
export const Closure = z.object({ id: Id, name: z.string(), ...DayRange.shape });
export type Closure = z.infer<typeof Closure>;

export const ClosureWithSessions = z.extend(Closure, { affectedVisits });
export type ClosureWithSessions = z.infer<typeof ClosureWithSessions>;

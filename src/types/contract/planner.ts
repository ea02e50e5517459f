import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Obstacle } from '../booking/obstacle';
import { Day, Id, setOf } from '../core/fields';
import { pageOf } from '../core/paging';
import { NewCustomer } from '../customers/customer';
import { CoverPlan, Plan, PlanRow, Suggestion } from '../planner/plan';
import { NewSession } from '../sessions/session';
import { operation } from './operation';

export const suggestNurses = operation({
  summary: 'Every nurse for one family’s visits: the best first, then the rest with why not',
  method: 'POST',
  path: '/suggestions',
  roles: ['coordinator'],
  body: z.partial(
    z.object({
      /** Alone, it stands for all the customer's scheduled sessions. */
      customerId: Id,
      /** In place of `customerId`, for a family that is not saved yet. */
      customer: z.pick(NewCustomer, {
        district: true,
        service: true,
        ward: true,
        lat: true,
        lng: true,
      }),
      /** Saved sessions of one customer. */
      sessionIds: setOf(Id).check(z.minLength(1)),
      /** Sessions that are not saved yet or, with `sessionIds`, the new times of those. */
      sessions: z.array(NewSession).check(z.maxLength(limits.sessionsPerRequest)),
      /** Only this nurse, with her calendar checked even outside her districts and skills. */
      nurseId: Id,
    }),
  ),
  response: pageOf(Suggestion),
});

export const proposeFill = operation({
  summary: 'Propose nurses for all customers with unassigned sessions; changes nothing',
  method: 'POST',
  path: '/plans',
  roles: ['coordinator'],
  body: z.object({}),
  response: Plan,
});

export const proposeCover = operation({
  summary: 'Propose substitutes for a nurse’s visits, or for all to come; changes nothing',
  method: 'POST',
  path: '/plans/cover',
  roles: ['coordinator'],
  body: z.object({ nurseId: Id, firstDay: z.optional(Day), lastDay: z.optional(Day) }),
  response: CoverPlan,
});

const AcceptedRow = z.object({
  customerId: Id,
  nurseId: Id,
  /** All the customer's unassigned sessions, unless given. */
  sessionIds: z.optional(setOf(Id).check(z.minLength(1))),
  /** The row's stamp in the proposal. Any other makes the row stale. */
  stamp: z.optional(z.string()),
  /** What the coordinator was warned of. Any further obstacle makes the row stale. */
  obstacles: z.optional(setOf(Obstacle)),
});

export const acceptPlan = operation({
  summary: 'Book a plan, all or none; `stale` names the customers whose rows no longer hold',
  method: 'POST',
  path: '/plans/accept',
  roles: ['coordinator'],
  body: z.object({
    assignments: z.array(AcceptedRow).check(z.minLength(1), z.maxLength(limits.planCustomers)),
    /** A nurse who is leaving: each family's chief substitute becomes main nurse in her place. */
    handOverFrom: z.optional(Id),
  }),
});

export const refreshPlanRows = operation({
  summary: 'Stale rows of a proposal as they are now, in order; null where no nurse is needed',
  method: 'POST',
  path: '/plans/rows',
  roles: ['coordinator'],
  body: z.object({
    rows: z
      .array(z.object({ customerId: Id, sessionIds: setOf(Id), stamp: z.string() }))
      .check(z.maxLength(limits.planCustomers)),
    /** The nurse whom the proposal covers for, if any. */
    nurseId: z.optional(Id),
  }),
  response: z.object({ rows: z.array(z.nullable(PlanRow)) }),
});

import * as z from 'zod/mini';
import { Agenda } from '../agenda/agenda';
import { operation } from './operation';

export const getAgenda = operation({
  summary: 'A nurse’s sessions and customers around today; 304 for an unchanged `If-None-Match`',
  method: 'GET',
  path: '/me/agenda',
  roles: ['nurse'],
  // With no sessions or customers, it still tells her what became of her held reports.
  openToInactive: true,
  query: z.object({
    /** Tags from `families`, with commas: those customers, sessions and alerts are left out. */
    known: z.optional(z.string()),
  }),
  response: Agenda,
});

import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { SignInCode } from '../accounts/account';
import { ById, DistrictCode, setOf, text } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Namesake } from '../nurses/namesake';
import { NewNurse, NurseChanges, NurseProfile, NurseRecord, ProfileChanges } from '../nurses/nurse';
import { ServiceType } from '../sessions/service';
import { operation } from './operation';

export const getProfile = operation({
  summary: 'The nurse’s own profile',
  method: 'GET',
  path: '/me/profile',
  roles: ['nurse'],
  openToInactive: true,
  response: NurseProfile,
});

export const updateProfile = operation({
  summary: 'Change her photo, phone, districts, skills or days; this also confirms the profile',
  method: 'PATCH',
  path: '/me/profile',
  roles: ['nurse'],
  body: ProfileChanges,
  response: NurseProfile,
});

export const addNurse = operation({
  summary: 'Add a nurse directly, with a one-time code for her first sign-in',
  method: 'POST',
  path: '/nurses',
  roles: ['coordinator'],
  body: NewNurse,
  status: 201,
  response: z.extend(NurseProfile, { signInCode: SignInCode }),
});

export const listNurses = operation({
  summary: 'The roster, by given name',
  method: 'GET',
  path: '/nurses',
  roles: ['coordinator'],
  query: z.object({
    q: z.optional(text(limits.nameLength)),
    active: z.optional(z.enum(['true', 'false'])),
    skill: z.optional(ServiceType),
    district: z.optional(DistrictCode),
    ...pageFields,
  }),
  response: pageOf(NurseProfile),
});

export const listNamesakes = operation({
  summary: 'The nurses who are called the same as a colleague, with names that tell them apart',
  method: 'GET',
  path: '/nurses/namesakes',
  roles: ['coordinator'],
  response: z.object({ items: z.array(Namesake) }),
});

export const getNurse = operation({
  summary: 'One nurse',
  method: 'GET',
  path: '/nurses/:id',
  roles: ['coordinator'],
  params: ById,
  response: NurseRecord,
});

export const updateNurse = operation({
  summary: 'Change a nurse’s profile',
  method: 'PATCH',
  path: '/nurses/:id',
  roles: ['coordinator'],
  params: ById,
  body: NurseChanges,
  response: NurseProfile,
});

export const acceptSkills = operation({
  summary: 'Accept skills that a nurse has added to her own profile',
  method: 'POST',
  path: '/nurses/:id/accept-skills',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ skills: setOf(ServiceType) }),
});

export const deactivateNurse = operation({
  summary: 'End a nurse’s access to customers at once; her sessions wait for handover',
  method: 'POST',
  path: '/nurses/:id/deactivate',
  roles: ['coordinator'],
  params: ById,
  response: NurseProfile,
});

export const reactivateNurse = operation({
  summary: 'Let a deactivated nurse work again',
  method: 'POST',
  path: '/nurses/:id/reactivate',
  roles: ['coordinator'],
  params: ById,
  response: NurseProfile,
});

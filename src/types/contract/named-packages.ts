import * as z from 'zod/mini';
import { ById } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { NamedPackage, NamedPackageChanges, NewNamedPackage } from '../packages/named-package';
import { operation } from './operation';

export const listNamedPackages = operation({
  summary: 'The packages that the company sells, in the order in which they were added',
  method: 'GET',
  path: '/named-packages',
  roles: ['coordinator'],
  query: z.object(pageFields),
  response: pageOf(NamedPackage),
});

export const addNamedPackage = operation({
  summary: 'Add a package to those that the company sells',
  method: 'POST',
  path: '/named-packages',
  roles: ['coordinator'],
  ownersOnly: true,
  body: NewNamedPackage,
  status: 201,
  response: NamedPackage,
});

export const updateNamedPackage = operation({
  summary: 'Change a named package; what has been booked from it stays as it is',
  method: 'PATCH',
  path: '/named-packages/:id',
  roles: ['coordinator'],
  ownersOnly: true,
  params: ById,
  body: NamedPackageChanges,
  response: NamedPackage,
});

export const removeNamedPackage = operation({
  summary: 'Stop selling a named package; what has been booked from it stays as it is',
  method: 'DELETE',
  path: '/named-packages/:id',
  roles: ['coordinator'],
  ownersOnly: true,
  params: ById,
});

export { deactivateNurse, listHandover, reactivateNurse } from './activity';
export * from './coordinators';
export * from './roster';
export * from './sign-in-help';

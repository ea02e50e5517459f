export * from './plan';
export { getSession, listSessions } from './read';
export * from './visit';

export * from './accept';
export * from './propose';
export * from './suggest';

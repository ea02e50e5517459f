export { listExports } from './exports/history';
export * from './exports/records';
export * from './imports/bad-rows';
export * from './imports/template';
export * from './imports/upload';
export * from './reports/work';

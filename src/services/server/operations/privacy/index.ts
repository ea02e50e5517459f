export * from './erase-account';
export * from './erase-family';
export * from './export-family';

export * from './apply';
export * from './review';
export * from './transitions';

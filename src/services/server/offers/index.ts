export { listOffers } from './read';
export * from './write';

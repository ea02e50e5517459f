export { acknowledgeAlert } from './acknowledge';
export { correctReport } from './correct';
export { listAlerts } from './read';

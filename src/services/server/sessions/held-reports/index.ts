export { acceptHeldReport, declineHeldReport } from './decide';
export { attachHeldPhoto, holdReport } from './hold';
export { getHeldReport } from './read';

export {
  addClosure,
  getClosure,
  keepClosureVisits,
  listClosures,
  listClosureFamilies,
  removeClosure,
} from './closures';
export { addLeave, listLeave, removeLeave } from './leave';

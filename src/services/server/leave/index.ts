export {
  addClosure,
  getClosure,
  keepClosureVisits,
  listClosures,
  listClosureVisits,
  removeClosure,
} from './closures';
export { addLeave, listLeave, removeLeave } from './leave';

export { applyChange } from './apply';
export { waiveMakeUp } from './make-ups';
export { previewChange } from './preview';
export { recordSession } from './record';

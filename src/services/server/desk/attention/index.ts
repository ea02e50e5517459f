export { listAttention } from './list';

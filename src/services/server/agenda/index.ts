export { getAgenda } from './agenda';

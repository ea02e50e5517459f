export { getCompany, getHealth, updateCompany } from './company';
export { setUpCompany } from './set-up';

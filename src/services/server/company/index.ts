export { getCompany, getHealth, updateCompany } from './company';
export { setUpCompany } from './set-up';
export { getBackupStatus } from '../operations/backup/daily';

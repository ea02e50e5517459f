export { getBackupStatus } from './daily';

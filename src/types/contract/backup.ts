import { BackupStatus } from '../company/company';
import { operation } from './operation';

export const getBackupStatus = operation({
  summary: 'When the server last made its daily backup',
  method: 'GET',
  path: '/company/backup',
  roles: ['coordinator'],
  response: BackupStatus,
});

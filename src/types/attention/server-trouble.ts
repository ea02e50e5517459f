import * as z from 'zod/mini';

/** What is wrong with the server. */
export const ServerTrouble = z.enum([
  'disk_low',
  'backup_foreign',
  'backup_no_room',
  'backup_failed',
  'backup_overdue',
  'backup_disk_low',
  'pushes_failing',
  'job_stuck',
]);
export type ServerTrouble = z.infer<typeof ServerTrouble>;

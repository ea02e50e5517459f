import type { Me } from '#types/accounts/account';

/** The screen that the app opens on. */
export function homeOf(me: Pick<Me, 'role' | 'active'> | null): string {
  switch (me?.role) {
    case undefined:
      return '/welcome';
    case 'applicant':
      return '/applicant/status';
    case 'nurse':
      return me.active ? '/nurse/schedule' : '/nurse/inactive';
    case 'coordinator':
      return '/coordinator/today';
    default:
      // A role that only a newer server knows.
      return '/account';
  }
}

import { accountMessages } from '#shared/messages/accounts/entry';
import { hiringMessages } from '#shared/messages/applications/terms';
import { navigationMessages } from '#shared/messages/core/navigation';
import { leaveMessages } from '#shared/messages/leave/leave';
import { at } from '#tests/support/server';
import { stop } from './stops';

const under = (root, paths) => paths.map((path) => stop(`${root}/${path}`));

export function visitorStops() {
  const forms = under('/welcome', ['sign-in', 'register', 'code', 'set-up']);
  return [stop('/welcome'), ...forms, stop('/privacy'), stop('/delete-account')];
}

export function applicantStops(_people, language) {
  const dialogs = [
    [accountMessages[language].account.changePassword],
    [navigationMessages[language].signOut],
  ];
  return [stop('/applicant/status'), stop('/account', ...dialogs)];
}

export function newcomerStops(_people, language) {
  return [stop('/applicant/form', [new RegExp(hiringMessages[language].district)])];
}

export async function nurseStops({ nurse }, language) {
  const { items } = await nurse.call('listSessions', {
    query: { from: at('00:00'), to: at('23:59') },
  });
  const done = items.find(({ status }) => status === 'completed');
  const [next, later] = items.filter(({ status }) => status === 'scheduled');
  await nurse.call('startSession', { params: next, body: {} });
  await nurse.call('askOffice', { params: next, body: { kind: 'other', note: 'Thiếu gạc' } });
  const screens = under('/nurse', [
    ...['schedule', 'offers', 'customers', 'profile', 'profile/edit', 'work', 'sync', 'requests'],
    `customers/${next.customerId}`,
    `sessions/${next.id}`,
    `sessions/${next.id}/complete`,
    `sessions/${next.id}/observe`,
    `sessions/${later.id}/problem`,
    `sessions/${later.id}/ask`,
    `sessions/${done.id}/correct`,
  ]);
  return [...screens, stop('/nurse/leave', [leaveMessages[language].report])];
}

export async function deactivatedStops({ coordinator, nurse }) {
  await coordinator.call('deactivateNurse', { params: { id: nurse.id } });
  return [stop('/nurse/inactive')];
}

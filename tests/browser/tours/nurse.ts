import { at } from '#tests/support/server';
import { stop } from './stops';

const under = (root, paths) => paths.map((path) => stop(`${root}/${path}`));

export function visitorStops() {
  const forms = under('/welcome', ['sign-in', 'register', 'code', 'set-up']);
  return [stop('/welcome'), ...forms, stop('/privacy'), stop('/delete-account')];
}

export function applicantStops() {
  return [stop('/applicant/status'), stop('/account')];
}

export function newcomerStops() {
  return [stop('/applicant/form')];
}

export async function nurseStops({ nurse }) {
  const { items } = await nurse.call('listSessions', {
    query: { from: at('00:00'), to: at('23:59') },
  });
  const done = items.find(({ status }) => status === 'completed');
  const [next, later] = items.filter(({ status }) => status === 'scheduled');
  await nurse.call('startSession', { params: next, body: {} });
  return under('/nurse', [
    ...['schedule', 'offers', 'customers', 'profile', 'profile/edit', 'leave', 'work', 'sync'],
    `customers/${next.customerId}`,
    `sessions/${next.id}`,
    `sessions/${next.id}/complete`,
    `sessions/${later.id}/problem`,
    `sessions/${done.id}/correct`,
  ]);
}

export async function deactivatedStops({ coordinator, nurse }) {
  await coordinator.call('deactivateNurse', { params: { id: nurse.id } });
  return [stop('/nurse/inactive')];
}

import type { ApplicationStatus } from '#types/application';

/** The tracker's five steps, as the status that each stands for. */
export const steps = [
  'submitted',
  'interview_scheduled',
  'interviewed',
  'trained',
  'contracted',
] as const satisfies readonly ApplicationStatus[];
export type Step = (typeof steps)[number];

/** From 1 to 5, or 0 for a rejected application. */
export function stepNumberOf(status: ApplicationStatus): number {
  return (steps as readonly ApplicationStatus[]).indexOf(status) + 1;
}

export function nextStatusOf(status: ApplicationStatus): Step | undefined {
  const number = stepNumberOf(status);
  return number > 0 ? steps[number] : undefined;
}

/** One step forward, a new time for the interview, or a rejection, which is final. */
export function mayMove(from: ApplicationStatus, to: ApplicationStatus): boolean {
  if (to === 'rejected') return from !== 'rejected';
  return to === nextStatusOf(from) || (from === to && to === 'interview_scheduled');
}

export function mayEdit(status: ApplicationStatus): boolean {
  return status === 'submitted';
}

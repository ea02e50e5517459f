import type { ApplicationStatus } from '#types/applications/application';

/** The tracker's five steps, as the status that each stands for. */
export const steps = [
  'submitted',
  'interview_scheduled',
  'interviewed',
  'trained',
  'contracted',
] as const satisfies readonly ApplicationStatus[];
export type LaterStep = Exclude<(typeof steps)[number], 'submitted'>;

/** From 1 to 5, or 0 for a rejected application. */
export function stepNumberOf(status: ApplicationStatus): number {
  return (steps as readonly ApplicationStatus[]).indexOf(status) + 1;
}

export function nextStatusOf(status: ApplicationStatus): LaterStep | undefined {
  const [, ...laterSteps] = steps;
  return laterSteps[stepNumberOf(status) - 1];
}

/** One step forward, a new time for the interview, or a rejection, which is final. */
export function mayMove(from: ApplicationStatus, to: ApplicationStatus): boolean {
  if (to === 'rejected') return from !== 'rejected';
  return to === nextStatusOf(from) || (from === to && to === 'interview_scheduled');
}

export function mayEdit(status: ApplicationStatus): boolean {
  return status === 'submitted';
}

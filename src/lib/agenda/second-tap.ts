import type { Agenda } from '#types/agenda/agenda';
import type { Command } from '#types/agenda/command';
import { applyCommands } from './visits';

const results = { start: 'in_progress', complete: 'completed', miss: 'missed' } as const;

/**
 * Whether a command only repeats what its visit already shows. One that says anything else, such
 * as another tab's readings, is kept: the server decides between them.
 */
export function isSecondTap(
  command: Command,
  agenda: Agenda,
  earlier: readonly Command[],
): boolean {
  const last = earlier.findLast(({ visit }) => visit.id === command.visit.id);
  if (!last || contentOf(last) !== contentOf(command)) return false;
  const { visits } = applyCommands(agenda, earlier, Date.parse(command.occurredAt));
  return visits.find(({ id }) => id === command.visit.id)?.status === results[command.kind];
}

function contentOf(command: Command): string {
  return JSON.stringify([
    command.kind,
    command.kind === 'complete' && command.outcome,
    command.kind === 'miss' && command.missedReason,
    command.photo !== null,
  ]);
}

import type { HistoryAction } from '#types/core/history';
import type { Notice, SessionNews } from '#types/push/notice';
import { isCancelled, isMoved, isReassigned, type Move, type Planned } from '#lib/booking/moves';
import { groupBy } from '#lib/core/collections';
import { toIso } from '#lib/time/vietnam-time';
import type { HistoryEvent } from '../core/history';

function actionsOf(move: Move): HistoryAction[] {
  if (!move.before) return ['sessions_added'];
  if (isCancelled(move)) return ['sessions_cancelled'];
  const actions: HistoryAction[] = isMoved(move) ? ['sessions_moved'] : [];
  if (isReassigned(move))
    actions.push(move.after.nurseId ? 'sessions_assigned' : 'sessions_unassigned');
  return actions;
}

/** One entry for each customer and kind of change. */
export function historyOf(moves: readonly Move[], reason: string | undefined): HistoryEvent[] {
  const events = new Map<string, HistoryEvent>();
  for (const move of moves) {
    const { before, after } = move;
    for (const action of actionsOf(move)) {
      const key = `${after.customerId} ${action}`;
      const event = events.get(key) ?? {
        action,
        subjectId: after.customerId,
        reason,
        sessions: [],
      };
      events.set(key, event);
      event.sessions?.push({
        id: after.id,
        startAt: toIso(after.startAt),
        nurseId: after.nurseId,
        previousStartAt: before && toIso(before.startAt),
        previousNurseId: before?.nurseId,
      });
    }
  }
  return [...events.values()];
}

function newsOf(move: Move): [SessionNews, Planned | undefined][] {
  const { before, after } = move;
  if (isCancelled(move)) return [['cancelled', before]];
  if (!isReassigned(move)) return [['moved', after]];
  return [
    ['removed', before],
    ['assigned', after],
  ];
}

export function noticesOf(moves: readonly Move[], now: number): Notice[] {
  return noticesFor(moves.flatMap(newsOf), now);
}

/** One push for each nurse and kind of news, however many visits it covers. None for the past. */
export function noticesFor(told: [SessionNews, Planned | undefined][], now: number): Notice[] {
  const items = told
    .flatMap(([news, session]) =>
      session?.nurseId && session.endAt > now
        ? { news, nurseId: session.nurseId, sessionId: session.id, startAt: session.startAt }
        : [],
    )
    .sort((a, b) => a.startAt - b.startAt);
  return [...groupBy(items, ({ news, nurseId }) => `${news} ${nurseId}`).values()].flatMap(
    (group) =>
      group.slice(0, 1).map((first) => ({ kind: 'visits', ...first, count: group.length })),
  );
}

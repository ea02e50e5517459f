import { describe, expect, test } from 'vitest';
import { distinctScopes, isHandover, sessionsInScope } from '#lib/booking/scope';
import { session } from './samples';

const done = session('01-04 09:00', { status: 'completed' });
const [first, second] = [session('01-05 09:00'), session('01-06 09:00')];
const extra = session('01-07 09:00', { packageId: 'second', nurseId: null });
const all = [done, first, second, extra];

describe('what a change reaches', () => {
  test('only scheduled visits: from one on, in its package, or without a nurse', () => {
    expect(sessionsInScope(all, second, 'remaining')).toEqual([second, extra]);
    expect(sessionsInScope(all, second, 'package')).toEqual([first, second]);
    expect(sessionsInScope(all, extra, 'unassigned')).toEqual([extra]);
    expect(sessionsInScope(all, done, 'one')).toEqual([]);
  });

  test('choices that reach the same visits are offered once, under the name asked for', () => {
    const scopes = (preferred) => distinctScopes([first, second], first, preferred);

    expect(scopes('one')).toEqual([
      { scope: 'one', count: 1 },
      { scope: 'remaining', count: 2 },
    ]);
    expect(scopes('package')[1]).toEqual({ scope: 'package', count: 2 });
  });
});

describe('the main nurse', () => {
  test('stays while she has visits to come, and through a cover of her last one', () => {
    expect(isHandover('lan', all, [first.id])).toBe(false);
    expect(isHandover('lan', [done, first], [first.id])).toBe(false);
  });

  test('goes with all her remaining visits, or with the only one that she ever had', () => {
    expect(isHandover('lan', all, [first.id, second.id])).toBe(true);
    expect(isHandover('lan', [first], [first.id])).toBe(true);
  });
});

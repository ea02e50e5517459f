import { expect, test } from 'vitest';
import { callLinkIn } from '#lib/applications/interview';

test('the link is found in a pasted invitation, and only a web address counts', () => {
  expect(callLinkIn('Mời bạn (https://meet.example/a-b?pwd=1.2). Mã: 55')).toBe(
    'https://meet.example/a-b?pwd=1.2',
  );
  expect(callLinkIn('javascript:alert(1)')).toBeUndefined();
  expect(callLinkIn('Zalo 0912 345 678')).toBeUndefined();
});

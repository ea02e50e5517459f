import { randomBytes } from 'node:crypto';
import '@angular/compiler';
import { beforeEach, expect, test, vi } from 'vitest';
import { Downloads } from '#services/device/platform/downloads';

const phone = vi.hoisted(() => ({ files: new Map(), share: vi.fn() }));

vi.mock('@capacitor/core', () => ({ Capacitor: { isNativePlatform: () => true } }));
vi.mock('@capacitor/share', () => ({ Share: { share: phone.share } }));
vi.mock('@capacitor/filesystem', () => ({
  Directory: { Cache: 'CACHE' },
  Filesystem: {
    async rmdir() {
      if (phone.files.size === 0) throw new Error('The folder does not exist.');
      phone.files.clear();
    },
    async writeFile({ path, data }) {
      phone.files.set(path, [Buffer.from(data, 'base64')]);
      return { uri: `file:///cache/${path}` };
    },
    appendFile: async ({ path, data }) => phone.files.get(path).push(Buffer.from(data, 'base64')),
  },
}));

// Node has no FileReader.
vi.mock('#services/device/platform/base64', () => ({
  toBase64: async (blob) => Buffer.from(await blob.arrayBuffer()).toString('base64'),
}));

beforeEach(() => {
  phone.files.clear();
  phone.share.mockReset();
});

test('on a phone a large file reaches the share sheet whole, and replaces the one before', async () => {
  const bytes = randomBytes(5_000_000);
  await new Downloads().save(new File(['cũ'], 'cu.csv'));
  await new Downloads().save(new File([bytes], 'cong.xlsx'));

  expect([...phone.files.keys()]).toEqual(['downloads/cong.xlsx']);
  expect(Buffer.concat(phone.files.get('downloads/cong.xlsx')).equals(bytes)).toBe(true);
  expect(phone.share).toHaveBeenLastCalledWith({
    title: 'cong.xlsx',
    files: ['file:///cache/downloads/cong.xlsx'],
  });
});

test('closing the share sheet is no failure, and any other refusal is', async () => {
  const save = () => new Downloads().save(new File(['a'], 'a.csv'));
  phone.share.mockRejectedValueOnce(new Error('Share canceled'));
  await expect(save()).resolves.toBeUndefined();
  phone.share.mockRejectedValueOnce(new Error('Error sharing item'));
  await expect(save()).rejects.toThrow('Error sharing item');
});

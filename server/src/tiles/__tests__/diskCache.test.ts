import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scratchDir } from '../../testing/cleanUp';
import { openDiskCache } from '../diskCache';

test('the least recently used file makes room, and files of an earlier run count', async () => {
  const dir = scratchDir();
  const earlier = await openDiskCache(dir, 2);
  await earlier.write('a', Buffer.from('A'));
  await earlier.write('b', Buffer.from('B'));

  const cache = await openDiskCache(dir, 2);
  expect(String(await cache.read('a'))).toBe('A');
  await cache.write('c', Buffer.from('C'));
  expect(readdirSync(dir)).toEqual(['a', 'c']);
  expect(await cache.read('b')).toBeNull();
});

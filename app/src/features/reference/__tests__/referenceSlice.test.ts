import type { PointsReply } from '@bjnav/core/api';
import { DAY_MS } from '@bjnav/core/time';
import type { UnknownAction } from '@reduxjs/toolkit';
import { point } from '@/features/route/__tests__/trips';
import { oldDataDropped, pointsReceived, referenceReducer, rulesReceived } from '../referenceSlice';

const received = (reply: Partial<PointsReply>, atMs = 0) =>
  pointsReceived({ reply: { points: [], deletedIds: [], cursor: 'c', complete: false, ...reply }, atMs });
const everything = received({ points: [point('a'), point('b')], complete: true });
const after = (...actions: UnknownAction[]) =>
  actions.reduce(referenceReducer, referenceReducer(undefined, { type: '' }));
const titlesAfter = (...actions: UnknownAction[]) => after(...actions).points?.items.map(({ title }) => title);

test('applies changes and deletions to the points it holds', () => {
  const changes = received({ points: [point('b', { title: 'b2' }), point('c')], deletedIds: ['a'] });
  expect(titlesAfter(everything, changes)).toEqual(['b2', 'c']);
});

test('a complete reply replaces everything', () => {
  expect(titlesAfter(everything, received({ complete: true }))).toEqual([]);
});

test('keeps points and rules for 7 days from the last sync, and no longer', () => {
  const synced = [everything, received({}, DAY_MS), rulesReceived({ json: {}, atMs: DAY_MS })];
  expect(titlesAfter(...synced, oldDataDropped(8 * DAY_MS))).toEqual(['a', 'b']);
  expect(after(...synced, oldDataDropped(8 * DAY_MS + 1))).toMatchObject({ points: null, rules: null });
});

test('does not take changes for the whole list once that was dropped', () => {
  expect(after(received({ points: [point('c')] })).points).toBeNull();
});

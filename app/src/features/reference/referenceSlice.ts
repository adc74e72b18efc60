import {
  type MapReply,
  mapReplySchema,
  type PointsReply,
  type RestrictionPoint,
  restrictionPointSchema,
} from '@bjnav/core/api';
import { readRulebook } from '@bjnav/core/rules';
import { DAY_MS } from '@bjnav/core/time';
import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;

function isRulebook(json: unknown): boolean {
  try {
    readRulebook(json);
    return true;
  } catch {
    return false;
  }
}

/** Rules are kept as served, so that a later release can read those that this one cannot. */
export const servedRulesSchema = z.unknown().refine(isRulebook);

export const referenceStateSchema = z.object({
  points: z.object({ items: z.array(restrictionPointSchema), cursor: z.string(), atMs: z.number() }).nullable(),
  rules: z.object({ json: servedRulesSchema, atMs: z.number() }).nullable(),
  map: mapReplySchema.nullable(),
});
export type ReferenceState = z.infer<typeof referenceStateSchema>;

const initialState: ReferenceState = { points: null, rules: null, map: null };
const NO_POINTS: RestrictionPoint[] = [];

const slice = createSlice({
  name: 'reference',
  initialState,
  reducers: {
    pointsReceived(state, { payload: { reply, atMs } }: PayloadAction<{ reply: PointsReply; atMs: number }>) {
      const held = reply.complete ? NO_POINTS : original(state)?.points?.items;
      // Changes to a list that was dropped meanwhile would pass for the whole list.
      if (!held) return;
      const touched = new Set([...reply.deletedIds, ...reply.points.map(({ id }) => id)]);
      const items = touched.size === 0 ? held : [...held.filter(({ id }) => !touched.has(id)), ...reply.points];
      state.points = { items, cursor: reply.cursor, atMs };
    },
    rulesReceived(state, { payload }: PayloadAction<{ json: unknown; atMs: number }>) {
      state.rules = payload;
    },
    mapReceived(state, { payload }: PayloadAction<MapReply>) {
      state.map = payload;
    },
    /** Rules go with the points: a week-old copy may lack a special day, and would call it unrestricted. */
    oldDataDropped(state, { payload: nowMs }: PayloadAction<number>) {
      for (const part of ['points', 'rules'] as const) {
        if (state[part] && nowMs - state[part].atMs > MAX_CACHE_AGE_MS) state[part] = null;
      }
    },
  },
  selectors: {
    selectPoints: (state) => state.points?.items ?? NO_POINTS,
    selectPointsCursor: (state) => state.points?.cursor ?? null,
    selectPointsSavedMs: (state) => state.points?.atMs ?? null,
    selectRulesSavedMs: (state) => state.rules?.atMs ?? null,
    selectMapInfo: (state) => state.map,
    selectRulebook: createSelector(
      (state: ReferenceState) => state.rules?.json,
      (json) => (json ? readRulebook(json) : null),
    ),
  },
});

export const referenceReducer = slice.reducer;
export const { pointsReceived, rulesReceived, mapReceived, oldDataDropped } = slice.actions;
export const {
  selectPoints,
  selectPointsCursor,
  selectPointsSavedMs,
  selectRulesSavedMs,
  selectMapInfo,
  selectRulebook,
} = slice.selectors;

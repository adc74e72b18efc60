import { reportCrash } from '../crashReports';
import { liveActivity, type LiveActivityState } from '../liveActivity';

const USUAL_GAP_MS = 10_000;
const NEAR_TURN_GAP_MS = 2000;
const NEAR_TURN_M = 300;

/** Feeds the live activity sparingly: on each new instruction, often just before a turn, and otherwise seldom. */
export class LockScreen {
  private last: (LiveActivityState & { atMs: number }) | null = null;

  show(state: LiveActivityState, toNextM: number): void {
    const { last } = this;
    const atMs = Date.now();
    const sameTurn = last?.maneuver === state.maneuver && last.road === state.road;
    if (sameTurn && atMs - last.atMs < (toNextM <= NEAR_TURN_M ? NEAR_TURN_GAP_MS : USUAL_GAP_MS)) return;
    this.last = { ...state, atMs };
    liveActivity[last ? 'update' : 'start'](state).catch(reportCrash);
  }

  clear(): void {
    liveActivity.end().catch(reportCrash);
  }
}

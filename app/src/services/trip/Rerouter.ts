import type { Route } from '@bjnav/core/api';
import type { Carriageway } from '@bjnav/core/guidance';
import type { Replanning } from '@/features/trip/tripSlice';

const RETRY_AFTER_MS = [2000, 5000, 10_000];

interface RerouterPorts {
  plan(signal: AbortSignal, startOn?: Carriageway): Promise<Route>;
  onRoute(route: Route, reason: Replanning['reason']): void;
  /** Called once, however many tries fail. */
  onFailure(reason: Replanning['reason']): void;
}

interface Need {
  reason: Replanning['reason'];
  startOn?: Carriageway;
  failures: number;
  dueAtMs: number;
  request: AbortController | null;
}

/** Keeps at most one request for a new route going. Fixes time the retries, since each try needs a fresh position. */
export class Rerouter {
  private need: Need | null = null;
  private nowMs = 0;

  constructor(private readonly ports: RerouterPorts) {}

  get status(): Replanning | null {
    return this.need && { reason: this.need.reason, failed: this.need.failures > 0 };
  }

  want(reason: Need['reason'], { startOn, dueAtMs = 0 }: Partial<Pick<Need, 'startOn' | 'dueAtMs'>> = {}): void {
    this.cancel();
    this.need = { reason, startOn, dueAtMs, failures: 0, request: null };
  }

  cancel(): void {
    this.need?.request?.abort();
    this.need = null;
  }

  tryIfDue(nowMs: number): void {
    this.nowMs = nowMs;
    const { need } = this;
    if (!need || need.request || nowMs < need.dueAtMs) return;
    // What the driver said of one spot may not hold further on, so a tap is not retried.
    if (need.reason === 'driver' && need.failures > 0) return this.cancel();
    need.request = new AbortController();
    this.ports.plan(need.request.signal, need.failures === 0 ? need.startOn : undefined).then(
      (route) => need === this.need && this.succeed(need, route),
      () => need === this.need && this.fail(need),
    );
  }

  private succeed({ reason }: Need, route: Route): void {
    this.need = null;
    this.ports.onRoute(route, reason);
  }

  private fail(need: Need): void {
    const attempt = need.reason === 'driver' ? 1 : Math.min(need.failures, RETRY_AFTER_MS.length - 1);
    need.request = null;
    need.dueAtMs = this.nowMs + RETRY_AFTER_MS[attempt];
    if (need.failures++ === 0) this.ports.onFailure(need.reason);
  }
}

import type { Route } from '@bjnav/core/api';
import {
  type Carriageway,
  type Course,
  type Guidance,
  type GuidanceEvent,
  type GuidanceInput,
  guide,
  MANDARIN,
  type Opening,
  prepareCourse,
  rerouteOrigin,
  simulatedFix,
  startGuidance,
  viewGuidance,
} from '@bjnav/core/guidance';
import type { Language, VehicleTraits } from '@bjnav/core/rules';
import { lockScreenState } from '@/features/trip/headline';
import { strings } from '@/features/trip/strings';
import { type ActiveTrip, type Arrival, isRerouting, type Replanning } from '@/features/trip/tripSlice';
import { fetchRoute } from '../api/route';
import { location } from '../location';
import { speech } from '../speech';
import { feedFromDevice, feedFromSimulation } from './feeds';
import { LockScreen } from './LockScreen';
import { Rerouter } from './Rerouter';
import { saveTrip } from './savedTrip';

/** The Route screen's last fix starts the trip, unless it is older than this. */
const FRESH_FIX_MS = 5000;
/** A resumed trip gets this long to find the car still on its route. */
const RESUME_GRACE_MS = 6000;

export interface TripPlan {
  route: Route;
  vehicle: VehicleTraits | null;
  simulated: boolean;
}

export interface TripPorts {
  language(): Language;
  onChange(trip: ActiveTrip): void;
  onArrival(arrival: Arrival): void;
}

/** Owns one trip from its start to `stop`: runs guidance on each fix, and acts on what it reports. */
export class TripController {
  private course: Course;
  private guidance: Guidance;
  private readonly startedAtMs: number;
  private earlierRoutesM = 0;
  private pace = 1;
  private foregroundOnly = false;
  private paused = false;
  /** A ban has come up on this route, and no other has been planned since. */
  private banUnanswered = false;
  private stopFeed: (() => void) | null = null;
  private readonly lockScreen = new LockScreen();
  private readonly rerouter = new Rerouter({
    plan: (signal, startOn) => this.planFromHere(signal, startOn),
    onRoute: (route, reason) => this.adopt(route, reason),
    onFailure: (reason) => this.tellNoRoute(reason),
  });

  constructor(
    private plan: TripPlan,
    opening: Opening,
    private readonly ports: TripPorts,
  ) {
    this.startedAtMs = plan.simulated ? Date.parse(plan.route.departAt) : Date.now();
    this.course = prepareCourse(plan.route);
    this.guidance = startGuidance(this.course, this.startedAtMs, { opening });
    if (opening === 'resume') this.rerouter.want('offRoute', { dueAtMs: this.startedAtMs + RESUME_GRACE_MS });
  }

  start(): void {
    if (this.plan.simulated) {
      this.stopFeed = feedFromSimulation(this.take, this.course, () => this.pace);
      return this.take([{ type: 'fix', fix: simulatedFix(this.course, 0) }]);
    }
    saveTrip(this.plan);
    this.stopFeed = feedFromDevice(this.take, {
      notice: strings[this.ports.language()].backgroundNotice,
      onAccess: (granted) => this.setPaused(!granted),
      onBackground: (allowed) => (this.foregroundOnly = !allowed),
    });
    const { fix } = location.status();
    this.take(fix && this.startedAtMs - fix.atMs <= FRESH_FIX_MS ? [{ type: 'fix', fix }] : []);
  }

  /** It waits for nothing, so it takes effect at once in any state. Speech is the caller's to stop. */
  stop(): void {
    this.stopFeed?.();
    this.stopFeed = null;
    this.rerouter.cancel();
    this.lockScreen.clear();
  }

  setPace(pace: number): void {
    this.pace = pace;
    this.take([]);
  }

  replan(startOn?: Carriageway): void {
    this.rerouter.want('driver', { startOn });
    this.take([]);
  }

  private readonly take = (inputs: readonly GuidanceInput[]): void => {
    if (!this.stopFeed) return;
    for (const input of inputs) {
      const { state, events } = guide(this.course, this.guidance, input);
      this.guidance = state;
      events.forEach((event) => this.act(event));
    }
    const { phase, atMs, signal } = this.guidance;
    if (signal === 'good' && phase !== 'arrived') this.rerouter.tryIfDue(atMs);
    this.publish();
    if (phase === 'arrived') this.ports.onArrival(this.summary());
  };

  private setPaused(paused: boolean): void {
    this.paused = paused;
    if (paused) speech.say(MANDARIN.noLocation, { urgent: true });
    this.take([]);
  }

  private act(event: GuidanceEvent): void {
    switch (event.type) {
      case 'prompt':
        // The turns of a route that is being replaced would mislead. Its warnings still hold.
        if (isRerouting(this.rerouter.status) && event.maneuvers.length > 0 && event.id !== 'arrived') return;
        return speech.say(event.text, { urgent: event.urgent });
      case 'offRoute':
        speech.say(MANDARIN.offRoute, { urgent: true });
        return this.rerouter.want('offRoute', { startOn: event.road });
      case 'rejoined':
        return this.banUnanswered ? this.rerouter.want('ban') : this.rerouter.cancel();
      case 'banAhead':
        // A simulated drive keeps to the route that it was given.
        this.banUnanswered = !this.plan.simulated;
        if (this.banUnanswered && !isRerouting(this.rerouter.status)) this.rerouter.want('ban');
    }
  }

  private async planFromHere(signal: AbortSignal, startOn?: Carriageway): Promise<Route> {
    const { route, vehicle } = this.plan;
    const origin = rerouteOrigin(this.course, this.guidance, startOn);
    const { routes } = await fetchRoute({ ...origin, to: route.end, vehicle, lang: this.ports.language() }, signal);
    return { ...routes[0], end: route.end, vehicleId: route.vehicleId };
  }

  private adopt(route: Route, reason: Replanning['reason']): void {
    const { atMs, track, traveledM } = this.guidance;
    this.earlierRoutesM += traveledM;
    this.plan = { ...this.plan, route };
    this.course = prepareCourse(route);
    this.guidance = startGuidance(this.course, atMs, {
      opening: this.banUnanswered ? 'detour' : 'reroute',
      track,
      roadVouchedFor: reason === 'driver',
    });
    this.banUnanswered = false;
    saveTrip(this.plan);
    this.take([{ type: 'tick', atMs }]);
  }

  private tellNoRoute(reason: Replanning['reason']): void {
    speech.say(MANDARIN.noRoute[reason]);
    if (reason === 'driver' && this.banUnanswered) this.rerouter.want('ban');
    this.take([]);
  }

  private publish(): void {
    const { plan, startedAtMs, foregroundOnly, paused } = this;
    const view = viewGuidance(this.course, this.guidance);
    const pace = plan.simulated ? this.pace : null;
    const trip = {
      route: plan.route,
      view,
      startedAtMs,
      replanning: this.rerouter.status,
      pace,
      foregroundOnly,
      paused,
    };
    this.ports.onChange(trip);
    this.lockScreen.show(lockScreenState(trip, this.ports.language()), view.toNextM);
  }

  private summary(): Arrival {
    const { route, simulated } = this.plan;
    const { traveledM, atMs } = this.guidance;
    const durationS = (atMs - this.startedAtMs) / 1000;
    return { label: route.end.label, distanceM: this.earlierRoutesM + traveledM, durationS, simulated };
  }
}

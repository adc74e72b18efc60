import { z } from 'zod';

export const energySchema = z.enum(['fuel', 'electric', 'hybrid']);
export type Energy = z.infer<typeof energySchema>;

/** `withinSixRing` is 六环内 and `sixRing` is 六环外. */
export const permitTypeSchema = z.enum(['sixRing', 'withinSixRing']);
export type PermitType = z.infer<typeof permitTypeSchema>;

/** A permit's validity in Beijing dates, both ends included. */
export interface HeldPermit {
  type: PermitType;
  from: string;
  to: string;
  /** Issued by the demo's stand-in authority. */
  simulated?: boolean;
}

/** All that the rules need to know of a vehicle. It holds no plate. */
export interface VehicleTraits {
  nonlocal: boolean;
  /** Null when the caller did not say, which leaves tail rules unknown. */
  tail: number | null;
  energy: Energy;
  truck: boolean;
  permits: readonly HeldPermit[];
}

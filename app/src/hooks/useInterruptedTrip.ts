import { useEffect, useState } from 'react';
import { type TripPlan, trips } from '@/services/trip';
import { useStartTrip } from './useStartTrip';

interface InterruptedTrip {
  destination: string;
  resume(): void;
  discard(): void;
}

/** Mount it once, at the root. Android can tear the views down and leave the process running, so a trip stops with it. */
export function useInterruptedTrip(): InterruptedTrip | null {
  const startTrip = useStartTrip();
  const [plan, setPlan] = useState<TripPlan | null>(null);
  useEffect(() => {
    void trips.recover().then((saved) => saved && setPlan(saved));
    return trips.suspend;
  }, []);

  if (!plan) return null;
  return {
    destination: plan.route.end.label,
    resume() {
      setPlan(null);
      startTrip(plan, 'resume');
    },
    discard() {
      setPlan(null);
      trips.end();
    },
  };
}

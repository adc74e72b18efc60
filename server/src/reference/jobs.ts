import { DAY_MS } from '@bjnav/core/time';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/runner';
import { ruleWarnings } from '../rules/warnings';

export const referenceJobs = ({ reference, clock, log }: ServerContext): Job[] => [
  { name: 'refresh rules and points', everyMs: 1000, run: () => reference.refresh() },
  {
    name: 'warn of rules running out',
    everyMs: DAY_MS,
    async run() {
      for (const warning of ruleWarnings(reference.current.rulebook, clock.now())) log.warn(warning);
    },
  },
];

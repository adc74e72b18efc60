import type { RouteReply } from '@bjnav/core/api';
import { permitTypeSchema } from '@bjnav/core/rules';
import { beijingDate } from '@bjnav/core/time';
import type { Candidate } from './candidate';
import { closeSearchJudge } from './closeSearchJudge';
import type { Journey } from './journey';
import { type Occasion, occasionFor } from './occasion';

/** The permit whose lack the route suffers from. The outer one is named when it will do, as it is not rationed. */
export function advisePermit(journey: Journey, occasion: Occasion, best: Candidate): RouteReply['permitAdvice'] {
  const { rulebook, vehicle, departMs, schedule } = occasion;
  const excusing = rulebook.rules
    .filter(({ id }) => best.judgement.violations.some(({ ruleId }) => ruleId === id))
    .flatMap(({ who }) => (who.withoutPermit ? [who.withoutPermit] : []));
  const type = permitTypeSchema.options.find((option) => excusing.every((types) => types.includes(option)));
  if (!vehicle || excusing.length === 0 || !type) return null;

  const permits = [...vehicle.permits, { type, from: beijingDate(departMs), to: beijingDate(schedule.toMs) }];
  const withPermit = closeSearchJudge(journey, occasionFor(rulebook, { ...vehicle, permits }, departMs));
  return { type, enough: withPermit.best.judgement.verdict === 'clear' };
}

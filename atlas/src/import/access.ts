import type { Tags } from '../pack';

export type Access = 'open' | 'endsOnly' | 'closed';

/** The keys that cover a car, the most specific first. */
export const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];
const ACCESS_KEYS = [...CAR_MODES, 'access'];
const CONDITIONAL_KEYS = ACCESS_KEYS.map((key) => `${key}:conditional`);

const OPEN = new Set(['yes', 'permissive', 'designated', 'official', 'public', 'unknown']);
const ENDS_ONLY = new Set(['destination', 'customers', 'discouraged']);
const GATES = new Set(['gate', 'lift_gate', 'swing_gate', 'sliding_gate']);
const PASSABLE_BARRIERS = new Set([
  ...GATES,
  'no',
  'toll_booth',
  'entrance',
  'height_restrictor',
  'cattle_grid',
  'border_control',
  'checkpoint',
  'sally_port',
  'arch',
]);

function taggedAccess(tags: Tags): Access | undefined {
  const values = ACCESS_KEYS.map((key) => tags[key])
    .find(Boolean)
    ?.split(/\s*;\s*/);
  if (!values) return undefined;
  if (values.some((value) => OPEN.has(value))) return 'open';
  return values.some((value) => ENDS_ONLY.has(value)) ? 'endsOnly' : 'closed';
}

export function wayAccess(tags: Tags): Access {
  return taggedAccess(tags) ?? (tags.service === 'emergency_access' || tags.service === 'bus' ? 'closed' : 'open');
}

/** The values in `no @ (Mo-Fr 07:00-09:00); destination @ Su`, less those for heavy or large vehicles only. */
export const valuesAtTimes = (conditional: string | undefined): string[] =>
  conditional
    ? [...conditional.matchAll(/([\w-]+)\s*@\s*(\([^)]*\)|[^;]*)/g)]
        .filter(([, , condition]) => !/(?:weight\w*|length|width|height|axleload)\s*>/.test(condition))
        .map(([, value]) => value)
    : [];

export const closesAtTimes = (tags: Tags): boolean =>
  CONDITIONAL_KEYS.some((key) => valuesAtTimes(tags[key]).some((value) => !OPEN.has(value)));

export const isGate = (tags: Tags): boolean => GATES.has(tags.barrier ?? '');

export function blocksCars(node: Tags): boolean {
  if (!node.barrier) return false;
  if (node.locked === 'yes') return true;
  const access = taggedAccess(node);
  if (access) return access === 'closed';
  // Mappers put a crossing's kerb on the road's own node.
  if (node.barrier === 'kerb') return node.kerb === 'raised' && node.highway !== 'crossing';
  return !PASSABLE_BARRIERS.has(node.barrier);
}

import { type RulebookData, rulebookSchema } from '@bjnav/core/rules';
import { DAY_MS } from '@bjnav/core/time';
import { readJson } from '../tables/readJson';

/** A slip in a holiday's year would lift the workday bans for months. */
const MAX_HOLIDAY_MS = 20 * DAY_MS;

interface Fault {
  path: (string | number)[];
  message: string;
}

/** A fault for each row of which `faultOf` has something to say. */
const faultsIn = <Row>(
  path: string[],
  rows: readonly Row[],
  faultOf: (row: Row, earlier: readonly Row[]) => string | false,
): Fault[] =>
  rows.flatMap((row, index) => {
    const message = faultOf(row, rows.slice(0, index));
    return message ? { path: [...path, index], message } : [];
  });

const repeatedId = ({ id }: { id: string }, earlier: readonly { id: string }[]): string | false =>
  earlier.some((other) => other.id === id) && `The id ${id} is used twice`;

function overlap(
  { from, to }: { from: string; to: string },
  earlier: readonly { from: string; to: string }[],
): string | false {
  const index = earlier.findIndex((other) => other.from <= to && from <= other.to);
  return index >= 0 && `${from} to ${to} overlaps row ${index + 1}`;
}

/** A mistyped tail would leave one tail unrestricted all week. */
function missingTail({ tails }: { tails: number[][] }): string | false {
  const missing = [...Array(10).keys()].filter((tail) => !tails.flat().includes(tail));
  return missing.length > 0 && `No weekday has tail ${missing.join(' or ')}. A suspension belongs in overrides`;
}

const crossCheck = ({ zones, rules, calendar }: RulebookData): Fault[] => [
  ...faultsIn(['zones'], zones, repeatedId),
  ...faultsIn(
    ['zones'],
    zones,
    ({ where }) =>
      where.some(({ all, none }) => all.some((fact) => none.includes(fact))) && 'A fact is in both "all" and "none"',
  ),
  ...faultsIn(['rules'], rules, repeatedId),
  ...faultsIn(
    ['rules'],
    rules,
    ({ zone }) => !zones.some(({ id }) => id === zone) && `The zone ${zone} is not defined`,
  ),
  ...faultsIn(
    ['rules'],
    rules,
    ({ who: { except } }) =>
      !!except && Object.keys(except).length === 0 && 'An empty "except" would exempt every vehicle',
  ),
  ...faultsIn(['calendar', 'rotation'], calendar.rotation, overlap),
  ...faultsIn(['calendar', 'rotation'], calendar.rotation, missingTail),
  ...faultsIn(['calendar', 'holidays'], calendar.holidays, overlap),
  ...faultsIn(
    ['calendar', 'holidays'],
    calendar.holidays,
    ({ from, to }) =>
      Date.parse(to) - Date.parse(from) > MAX_HOLIDAY_MS && `${from} to ${to} is longer than any public holiday`,
  ),
  ...faultsIn(['calendar', 'overrides'], calendar.overrides, overlap),
  ...faultsIn(
    ['calendar', 'holidayYears'],
    calendar.holidayYears,
    (year) => !calendar.holidays.some(({ to }) => to.startsWith(`${year}-`)) && `No holiday of ${year} is listed`,
  ),
];

const importSchema = rulebookSchema.strict().transform((rulebook, context) => {
  for (const fault of crossCheck(rulebook)) context.addIssue({ code: 'custom', ...fault });
  return rulebook;
});

/** Reads an operator's rules strictly: a slip in them would give wrong verdicts to every driver. */
export const readRules = (text: string): RulebookData => readJson(text, importSchema);

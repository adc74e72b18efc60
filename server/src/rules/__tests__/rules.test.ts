import { readRulebook } from '@bjnav/core/rules';
import { beijingInstant } from '@bjnav/core/time';
import { describe, expect, it } from 'vitest';
import { editedRules } from '../../testing/files';
import { readRules } from '../readRules';
import { ruleWarnings } from '../warnings';

const asShipped = () => undefined;

describe('reading an import', () => {
  const read = (edit) => readRules(JSON.stringify(editedRules(edit)));

  it("accepts the release's own rules", () => {
    expect(read(asShipped)).toEqual(editedRules(asShipped));
  });

  it.each([
    ['rules, row 2: The zone nowhere is not defined', ({ rules }) => (rules[1].zone = 'nowhere')],
    ['rules, row 2: The id tail-local is used twice', ({ rules }) => (rules[1].id = rules[0].id)],
    ['rules, row 1: An empty "except"', ({ rules }) => (rules[0].who.except = {})],
    ['rules, row 1, who: Unrecognized key: "taxi"', ({ rules }) => (rules[0].who.taxi = true)],
    ['rules, row 1, hours, row 1, from: Use HH:MM', ({ rules }) => (rules[0].hours[0].from = '7:00')],
    ['zones, row 1: A fact is in both', ({ zones }) => (zones[0].where[0].none = zones[0].where[0].all)],
    [/rotation, row 2: .* overlaps row 1/, ({ calendar: { rotation } }) => (rotation[1].from = rotation[0].to)],
    ['rotation, row 1: No weekday has tail 7', ({ calendar }) => (calendar.rotation[0].tails[0] = [2, 1])],
    ['is longer than any public holiday', ({ calendar }) => (calendar.holidays.at(-1).to = '2099-10-07')],
    ['No holiday of 2099 is listed', ({ calendar }) => calendar.holidayYears.push(2099)],
    ['Unrecognized key: "overrides"', (rulebook) => (rulebook.overrides = [])],
  ])('says: %s', (message, edit) => {
    expect(() => read(edit)).toThrow(message);
  });

  it('names the line of broken JSON', () => {
    expect(() => readRules('{\n"format": 1,\n"zones": [] "rules"}')).toThrow(/not valid JSON: .* on line 3/);
  });
});

describe('warnings', () => {
  const warningsOn = (date, edit = asShipped) =>
    ruleWarnings(readRulebook(editedRules(edit)), beijingInstant(date, '12:00'));
  const endingInMarch = ({ calendar }) =>
    (calendar.rotation = calendar.rotation.filter(({ to }) => to <= '2027-03-28'));

  it('starts 30 days before the rotation runs out, and goes on afterwards', () => {
    expect(warningsOn('2027-02-25', endingInMarch)).toEqual([]);
    expect(warningsOn('2027-02-26', endingInMarch)).toEqual([expect.stringContaining('does not cover 2027-03-29')]);
    expect(warningsOn('2027-06-01', endingInMarch)).toEqual([expect.stringContaining('does not cover 2027-06-01')]);
  });

  it('tells of a gap, of missing holidays and of an import older than the release', () => {
    expect(warningsOn('2026-06-20', ({ calendar }) => calendar.rotation.splice(1, 1))[0]).toContain('2026-06-29');
    expect(warningsOn('2026-12-20', ({ calendar }) => (calendar.holidayYears = [2026]))[0]).toContain(
      'holidays of 2027',
    );
    expect(warningsOn('2027-01-06', (rules) => (rules.checkedOn = '2026-01-01'))[0]).toContain('checked on 2026-01-01');
  });
});

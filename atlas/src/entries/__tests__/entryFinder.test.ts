import { headingAt } from '@bjnav/core/geo';
import { expect, it } from 'vitest';
import { asciiMap, beijingRulebook } from '../../testing';
import { entryFinder } from '..';

const zoneNamed = (id) => beijingRulebook.zones.find((zone) => zone.id === id);
const inside = ['ring5.inside'];

function entriesOf(map, zoneId = 'inside-ring5') {
  return entryFinder(map.pack)(zoneNamed(zoneId)).map(
    ({ road, inward }) => `${road} ${map.lettersAlong(inward.vertices)} ${Math.round(headingAt(inward, 0))}`,
  );
}

it('finds the inbound carriageway of a main road, by the name that follows its bridge', () => {
  const map = asciiMap(
    `
    a---b---c---d
    e---f-------g

    h---i-------j`,
    {
      ways: {
        ab: { name: '阜石路', oneway: 'yes' },
        bc: { name: '晋元桥', oneway: 'yes' },
        cd: { name: '阜石路', oneway: 'yes' },
        gf: { name: '出城路', oneway: 'yes' },
        fe: { name: '出城路', oneway: 'yes' },
        hi: { name: '小街', highway: 'residential' },
        ij: { name: '小街', highway: 'residential' },
      },
      facts: { bc: inside, cd: inside, gf: inside, ij: inside },
    },
  );
  expect(entriesOf(map)).toEqual(['阜石路 bcd 90']);
});

it('takes the end of a closed avenue for an entry, and not a road that crosses it', () => {
  const avenue = ['avenue.fuxing'];
  const map = asciiMap(
    `
            x
    a---b---c---d
            y`,
    {
      ways: {
        ab: { name: '石景山路' },
        bc: { name: '复兴路' },
        cd: { name: '复兴门外大街' },
        xcy: { name: '三里河路' },
      },
      facts: { bc: avenue, cd: avenue },
    },
  );
  expect(entriesOf(map, 'core')).toEqual(['复兴路 bcd 90']);
});

import { describe, expect, test } from 'vitest';
import { asciiMap, type AsciiMapOptions } from '../../testing';
import { directions, LINK, oneWay, said } from './drawn';

describe('a 主路 beside its 辅路', () => {
  const drawing = `
    a----b--------------c----d---e
    f--------g-----h---------i---j
    `;
  const gaps = { bg: LINK, hc: LINK, di: {} };
  const ring = asciiMap(drawing, {
    cellM: 15,
    ways: { abcde: oneWay('北四环中路', 'trunk'), fghij: oneWay('北四环中路辅路'), ...gaps },
    facts: { abcde: ['ring4.on'] },
  });

  test.each([
    ['abcde', []],
    ['fghij', []],
    [
      'abgh',
      [
        'exit-right | 靠右驶出主路，进入北四环中路辅路 | Take the exit on the right onto the North 4th Ring Middle Road service road',
      ],
    ],
    [
      'ghcd',
      ['keep-left | 靠左行驶，进入北四环中路主路 | Keep left onto the main road of the North 4th Ring Middle Road'],
    ],
  ])('%s', (letters, expected) => expect(said(ring, letters)).toEqual(expected));

  test('a gap drawn as two square turns is one change of carriageway', () => {
    expect(directions(ring, 'hide').maneuvers.slice(1, -1)).toMatchObject([
      { type: 'keep-left', spokenShort: '靠左进入主路' },
    ]);
  });

  test('a long slip road still leads onto the 主路', () => {
    const map = asciiMap(drawing, {
      cellM: 40,
      ways: { abcde: oneWay('莲石东路', 'trunk'), fghij: oneWay(), ...gaps },
    });
    expect(directions(map, 'ghcd').maneuvers[1].instruction).toBe('靠左行驶，进入莲石东路主路');
  });

  test("a street that only bears a ring's name is not its 主路", () => {
    const map = asciiMap(drawing, {
      cellM: 15,
      ways: { abcde: oneWay('西四环中路'), fghij: oneWay('西四环中路'), ...gaps },
    });
    expect(directions(map, 'ghcd').maneuvers[1].instruction).toBe('靠左行驶，继续沿西四环中路行驶');
  });

  test("a ring's ramp that is drawn square is an exit, not a street corner", () => {
    const map = asciiMap(drawing, {
      ways: { abcde: oneWay('南二环', 'trunk'), di: LINK },
      facts: { abcde: ['ring2.on'] },
    });
    expect(said(map, 'abcdi')).toEqual(['exit-right | 靠右驶出南二环 | Take the exit on the right']);
  });

  test('they are told apart when mapped under one name', () => {
    const avenue = asciiMap(drawing, {
      cellM: 15,
      ways: { abcde: oneWay('建国路'), fghij: oneWay('建国路'), ...gaps },
    });
    expect(directions(avenue, 'abghcd').maneuvers.slice(1, -1)).toMatchObject([
      { instruction: '靠右行驶，进入建国路辅路' },
      { instruction: '靠左行驶，进入建国路主路' },
    ]);
  });
});

describe('an interchange', () => {
  const EXPRESSWAY = oneWay('北京-拉萨高速公路', 'motorway');
  const interchange = ({ ways, ...rest }: Partial<AsciiMapOptions> = {}) =>
    asciiMap(
      `
      a-----b-----------c
                 d
                         e
                    f
      g-------------------h----i
      `,
      {
        ways: {
          ab: EXPRESSWAY,
          bc: EXPRESSWAY,
          bd: LINK,
          de: LINK,
          dfh: LINK,
          ghi: oneWay('5th Ring road', 'trunk'),
          ...ways,
        },
        ...rest,
      },
    );

  test('the exit and the fork in the ramp are told, and the merge is not', () => {
    expect(said(interchange(), 'abdfhi')).toEqual([
      'exit-right | 靠右驶出京藏高速，往五环方向 | Take the exit on the right towards the 5th Ring Road',
      'keep-right | 靠右行驶，往五环方向 | Keep right towards the 5th Ring Road',
    ]);
  });

  test('an exit that is passed is not told', () => {
    expect(said(interchange(), 'abc')).toEqual([]);
  });

  test.each([
    [
      { ref: '6' },
      '北五环;上清桥;清河',
      '靠右从6号出口驶出，往北五环、上清桥方向 | Take exit 6 on the right towards 北五环 / 上清桥',
    ],
    [
      { ref: '3A', name: '志新路/安翔北路' },
      undefined,
      '靠右从3A出口驶出，往志新路、安翔北路方向 | Take exit 3A on the right towards 志新路 / 安翔北路',
    ],
    [
      { name: '上清桥出口' },
      undefined,
      '靠右从上清桥出口驶出，往五环方向 | Take the 上清桥 exit on the right towards the 5th Ring Road',
    ],
  ])('an exit signed %j', (tags, destination, expected) => {
    const map = interchange({
      ways: { bd: { ...LINK, destination } },
      nodes: { b: { highway: 'motorway_junction', ...tags } },
    });
    expect(said(map, 'abdfhi')[0]).toBe(`exit-right | ${expected}`);
  });

  test('a named bridge places the maneuver', () => {
    const map = interchange({ ways: { bd: { ...LINK, name: '上清桥' } } });
    expect(said(map, 'abdfhi')[0]).toBe(
      'exit-right | 在上清桥靠右驶出京藏高速，往五环方向 | Take the exit on the right at Shangqing Bridge towards the 5th Ring Road',
    );
  });

  test('a bridge is named at its first maneuver only', () => {
    const { maneuvers } = directions(interchange({ ways: { bd: { ...LINK, name: '上清桥' } } }), 'abdfhi');
    expect(maneuvers[2].instruction).toBe('靠右行驶，往五环方向');
  });

  test('from a street, the same link is a ramp', () => {
    const map = interchange({ ways: { ab: oneWay('林萃路'), bc: oneWay('林萃路') } });
    expect(said(map, 'abdfhi')[0]).toBe(
      'ramp-right | 靠右进入匝道，往五环方向 | Take the ramp on the right towards the 5th Ring Road',
    );
  });

  test('a ring is followed by its traced carriageway, whatever its pieces and exits are tagged', () => {
    const map = interchange({
      ways: { ab: oneWay(undefined, 'motorway'), bc: LINK, bd: oneWay(undefined, 'motorway') },
      facts: { ab: ['ring6.on'], bc: ['ring6.on'] },
    });
    expect(said(map, 'abc')).toEqual([]);
    expect(said(map, 'abd')).toEqual(['exit-right | 靠右驶出六环 | Take the exit on the right']);
  });

  test('the main roads are listed in driving order, without the ramps', () => {
    expect(directions(interchange(), 'abdfhi').via).toEqual(['京藏高速', '五环']);
    expect(directions(interchange(), 'abc', 'en').via).toEqual(['Jingzang Expressway']);
  });
});

describe('a road that parts', () => {
  const parting = (ways: AsciiMapOptions['ways'], facts?: AsciiMapOptions['facts']) =>
    asciiMap(
      `
                   l
      a-----b------m------n
                   r      o
      `,
      { ways, facts },
    );
  const MAIN = oneWay('京承高速', 'motorway');

  test('where two expressways part, both ways are told', () => {
    const map = parting({ abl: MAIN, br: oneWay('机场北线高速', 'motorway') });
    expect(said(map, 'abl')).toEqual([
      'keep-left | 靠左行驶，继续沿京承高速行驶 | Keep left to stay on the Jingcheng Expressway',
    ]);
    expect(directions(map, 'abr').maneuvers[1].instruction).toBe('靠右行驶，进入机场北线高速');
  });

  test('where a ring bends away from an expressway that runs straight on, staying on it is told', () => {
    const map = parting({ abl: oneWay('西二环', 'trunk'), bm: oneWay('菜户营南路', 'trunk') }, { abl: ['ring2.on'] });
    expect(directions(map, 'abl').maneuvers[1].instruction).toBe('靠左行驶，继续沿西二环行驶');
  });

  test('a piece with only a number is left by the name that it had before', () => {
    const map = parting({
      ab: { ...MAIN, ref: 'S11' },
      bm: { ...MAIN, name: undefined, ref: 'S11' },
      mn: MAIN,
      mo: LINK,
    });
    expect(directions(map, 'abmo').maneuvers[1].instruction).toBe('靠右驶出京承高速');
  });

  test.each([
    ['keep-middle | 走中间岔路 | Keep to the middle', 'abm', { ab: LINK, bl: LINK, bm: LINK, br: LINK }],
    ['exit-left | 靠左驶出京承高速 | Take the exit on the left', 'abl', { abm: MAIN, bl: LINK }],
    ['ramp-left | 靠左进入匝道 | Take the ramp on the left', 'abl', { abm: oneWay(), bl: LINK }],
    ['keep-left | 靠左上桥 | Keep left over the bridge', 'abl', { abr: oneWay(), bl: { ...oneWay(), bridge: 'yes' } }],
    [
      'keep-left | 靠左进入隧道 | Keep left into the tunnel',
      'abl',
      { abr: oneWay(), bl: { ...oneWay(), tunnel: 'yes' } },
    ],
  ])('%s', (expected, letters, ways) => expect(said(parting(ways), letters)).toEqual([expected]));
});

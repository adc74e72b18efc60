import { describe, expect, test } from 'vitest';
import { asciiMap } from '../../testing';
import { directions, LINK, oneWay, said } from './drawn';

describe('a junction of many roads', () => {
  const map = asciiMap(
    `
    c   d   e


    
    f   b   g



    h   a   i
    `,
    {
      ways: {
        abd: { name: '学院路' },
        bf: { name: '成府路 Chengfu Road' },
        bg: { name: '清华东路' },
        bc: {},
        be: {},
        bh: {},
        bi: {},
      },
    },
  );

  test.each([
    ['abd', []],
    ['abf', ['left | 左转，进入成府路 | Turn left onto Chengfu Road']],
    ['abg', ['right | 右转，进入清华东路 | Turn right onto Qinghua East Road']],
    ['abc', ['slight-left | 向左前方行驶 | Bear left']],
    ['abe', ['slight-right | 向右前方行驶 | Bear right']],
    ['abh', ['sharp-left | 向左后方行驶 | Turn sharp left']],
    ['abi', ['sharp-right | 向右后方行驶 | Turn sharp right']],
    ['aba', ['uturn | 掉头，继续沿学院路行驶 | Make a U-turn to stay on Xueyuan Road']],
  ])('%s', (letters, expected) => expect(said(map, letters)).toEqual(expected));
});

describe('where there is nothing to choose', () => {
  const map = asciiMap(
    `
    a---b---c   g
            |   |
            d---e---f
            |
            h
    `,
    {
      ways: {
        ab: { name: '东长安街' },
        bc: { name: '建国门内大街' },
        cdef: { name: '建国路' },
        eg: {},
        dh: { highway: 'service' },
      },
    },
  );

  test('bends, changes of name, side streets and driveways pass in silence', () => {
    expect(said(map, 'abcdef')).toEqual([]);
  });

  test('leaving a bending road for the driveway straight ahead is told', () => {
    expect(said(map, 'cdh')).toEqual(['straight | 直行 | Go straight']);
  });
});

test('a road that turns off at a junction is told, though its name stays', () => {
  const map = asciiMap(
    `
    a---b---c
        |
        d
    `,
    { ways: { abd: { name: '玉泉路' }, bc: { name: '田村路' } } },
  );
  expect(said(map, 'abd')).toEqual(['right | 右转，继续沿玉泉路行驶 | Turn right to stay on Yuquan Road']);
});

describe('a dual carriageway', () => {
  const map = asciiMap(
    `
              h


    f---------e---------d
              |
    a---------b---------c


              g
    `,
    { cellM: 10, ways: { abc: oneWay('广渠路'), def: oneWay('广渠路'), gbeh: { name: '西大望路' } } },
  );

  test.each([
    ['abef', ['uturn | 掉头，继续沿广渠路行驶 | Make a U-turn to stay on Guangqu Road']],
    ['abeh', ['left | 左转，进入西大望路 | Turn left onto Xidawang Road']],
    ['gbef', ['left | 左转，进入广渠路 | Turn left onto Guangqu Road']],
    ['gbeh', []],
  ])('%s', (letters, expected) => expect(said(map, letters)).toEqual(expected));
});

test('two left turns round a block are not a U-turn', () => {
  const map = asciiMap(
    `
    f---e---d
        |
    a---b---c
    `,
    { ways: { abc: {}, def: {}, be: {} } },
  );
  expect(said(map, 'abef')).toEqual(['left | 左转 | Turn left', 'left | 左转 | Turn left']);
});

test('the only way into a one-way road is still a turn', () => {
  const map = asciiMap(
    `
    a---b---c
        |
        d
    `,
    { ways: { abc: oneWay('东四北大街'), db: {} } },
  );
  expect(said(map, 'dbc')).toEqual(['right | 右转，进入东四北大街 | Turn right onto Dongsi North Avenue']);
});

test('a slip road round a corner is one turn, told where it begins', () => {
  const map = asciiMap(
    `
    a-----b-----c---d
             s  |
                |
               t|
                |
                |
                e
                |
                f
    `,
    { cellM: 10, ways: { abcd: {}, cef: { name: '花园路' }, bste: LINK } },
  );
  expect(directions(map, 'abstef').maneuvers.slice(1, -1)).toMatchObject([
    {
      type: 'right',
      instruction: '右转，进入花园路',
      spokenShort: '右转',
      road: '花园路',
      distanceFromStartM: expect.closeTo(60, 0),
    },
  ]);
});

test('a staggered crossroads is crossed straight', () => {
  const map = asciiMap(
    `
              d
              |
    e--------bc--------f
             |
             a
    `,
    { cellM: 10, ways: { ebcf: {}, ab: {}, cd: { name: '南锣鼓巷' } } },
  );
  expect(said(map, 'abcd')).toEqual(['straight | 直行，进入南锣鼓巷 | Go straight onto Nanluogu Lane']);
});

describe('a roundabout', () => {
  const drawing = `
          n

          c
            q  p
    w   d   b     e

          a

          s
    `;
  const ring = { junction: 'roundabout' };
  const arms = { sa: {}, be: {}, cn: {}, dw: { name: '香山路' }, qp: { highway: 'service' } };

  test('exits are counted, and driveways are not', () => {
    expect(said(asciiMap(drawing, { ways: { abqcda: ring, ...arms } }), 'sabqcdw')).toEqual([
      'roundabout | 进入环岛，从第3个出口驶出，进入香山路 | At the roundabout, take the 3rd exit onto Xiangshan Road',
      'roundabout-exit | 驶出环岛，进入香山路 | Leave the roundabout onto Xiangshan Road',
    ]);
  });

  test('a road that only enters is no exit', () => {
    const map = asciiMap(drawing, { ways: { abqcda: ring, ...arms, be: { oneway: '-1' } } });
    expect(directions(map, 'sabqcdw').maneuvers[1].exitNumber).toBe(2);
  });

  test('an arc without the tag does not split it in two', () => {
    const map = asciiMap(drawing, { cellM: 20, ways: { qcdab: ring, bq: oneWay(), ...arms } });
    expect(directions(map, 'sabqcdw').maneuvers.map(({ exitNumber }) => exitNumber)).toEqual([
      undefined,
      3,
      3,
      undefined,
    ]);
  });

  test('a trip that starts or ends on it gets no exit number', () => {
    const map = asciiMap(drawing, { ways: { abqcda: ring, ...arms } });
    expect(said(map, 'sab')).toEqual(['roundabout | 进入环岛 | Enter the roundabout']);
    expect(said(map, 'abe')).toEqual(['roundabout-exit | 驶出环岛 | Leave the roundabout']);
  });
});

describe('the ends', () => {
  const map = asciiMap(
    `
            l
    a-------b
            r



            f
    `,
    { ways: { ab: { name: '云景东路 (yúnjǐng dōng lù)', 'name:en': 'Yunjing East Road' } } },
  );

  test('the departure gives the road and the way to face', () => {
    expect(directions(map, 'ba', 'en').maneuvers[0]).toMatchObject({
      type: 'depart',
      spoken: '沿云景东路向西出发',
      instruction: 'Head west on Yunjing East Road',
    });
  });

  test.each([
    ['b', '到达目的地', 'Arrive at your destination'],
    ['l', '到达目的地，目的地在道路左侧', 'Arrive at your destination, on the left'],
    ['r', '到达目的地，目的地在道路右侧', 'Arrive at your destination, on the right'],
    ['f', '到达目的地附近，目的地在道路右侧', 'Arrive near your destination, on the right'],
  ])('the arrival at %s', (destination, spoken, instruction) => {
    expect(directions(map, 'ab', 'en', destination).maneuvers[1]).toMatchObject({
      type: 'arrive',
      spoken,
      instruction,
    });
  });
});

import { type AsciiMap, asciiMap } from '@bjnav/atlas/testing';

/** A road with a camera that cuts through the inside of the 5th Ring from b to d, and a longer way round. */
export const zonedMap = (cellM = 200): AsciiMap =>
  asciiMap(
    `
    a----b----c----d----e
         |         |
         |         |
         f---------g`,
    {
      cellM,
      ways: { ab: { name: '阜石路' }, bcd: { name: '阜石路' }, de: { name: '阜石路' }, bfgd: { name: '绕行路' } },
      nodes: { a: { tourism: 'attraction', name: '首钢园' }, c: { highway: 'speed_camera', maxspeed: '60' } },
      facts: {
        ab: ['municipality'],
        bcd: ['municipality', 'ring6.inside', 'ring5.inside'],
        de: ['municipality'],
        bfgd: ['municipality'],
      },
    },
  );

import { distanceM, moveBy } from '@bjnav/core/geo';
import { describe, expect, test } from 'vitest';
import { asciiMap } from '../../testing';
import { km, outline, spot, town } from './town';

const at = (east: number) => ({ lng: expect.closeTo(km(east).lng, 4) });

describe('ranking', () => {
  test('a landmark comes before a shop that has just the name typed', () => {
    expect(town([spot('景山', 'shop=tea', 5), spot('景山公园', 'leisure=park')]).names('景山')).toEqual([
      '景山公园',
      '景山',
    ]);
  });

  test('the namesake that its neighbours are named after comes first', () => {
    const neighbours = ['东门', '西门', '停车场', '餐厅'].map((part) =>
      spot(`青年湖公园${part}`, 'amenity=parking', 9),
    );
    const { search } = town([
      spot('青年湖公园', 'leisure=park', 5),
      spot('青年湖公园', 'leisure=park', 9),
      ...neighbours,
    ]);
    expect(search('青年湖公园')[0]).toMatchObject(at(9));
  });

  test('a place asked for beside a landmark comes before the landmark', () => {
    const { names } = town([spot('四元桥', 'station=subway'), spot('宜家家居', 'shop=furniture', 0.8)]);
    expect(names('四元桥宜家')).toEqual(['宜家家居', '四元桥']);
  });

  test('中央 and 中华 may be left off a name', () => {
    const { names } = town([spot('北京世纪坛医院', 'amenity=hospital'), spot('中华世纪坛', 'amenity=arts_centre', 1)]);
    expect(names('世纪坛')[0]).toBe('中华世纪坛');
  });

  test('the larger namesake comes first', () => {
    const { search } = town([outline('滨河公园', 'leisure=park', 5, 50), outline('滨河公园', 'leisure=park', 9, 900)]);
    expect(search('滨河公园')).toMatchObject([at(9), at(5)]);
  });

  test('the ten branches nearest to the driver come first', () => {
    const { search } = town(Array.from({ length: 30 }, (_, east) => spot('星巴克', 'amenity=cafe', east)));
    expect(search('星巴克', { near: km(20.2) })).toMatchObject([20, 21, 19, 22, 18, 23, 17, 24, 16, 25].map(at));
  });

  test("short names are learnt from a landmark's neighbours", () => {
    const { names } = town([
      spot('北京航空航天大学(学院路校区)', 'amenity=university'),
      spot('北航校医院', 'amenity=hospital', 0.1),
      spot('北航科技园', 'landuse=commercial', 0.2),
      spot('北航幼儿园', 'amenity=kindergarten', 0.3),
      spot('中日友好医院', 'amenity=hospital', 8),
      spot('中日医院', 'highway=bus_stop', 8.1),
    ]);
    expect([names('北航')[0], names('中日医院')[0]]).toEqual(['北京航空航天大学(学院路校区)', '中日友好医院']);
  });
});

describe('below the first result', () => {
  test('a name that opens with 北京 does not ask for all that ends alike', () => {
    const stations = ['北京南站', '立水桥南', '南礼士路'].map((name, east) => spot(name, 'station=subway', 3 * east));
    expect(town(stations).names('北京南站')).toEqual(['北京南站']);
  });

  test('scattered characters give way to a whole name', () => {
    const base = spot('国家对外文化贸易基地', 'landuse=commercial', 9);
    expect(town([base]).names('国贸')).toEqual(['国家对外文化贸易基地']);
    expect(town([base, spot('国贸', 'station=subway')]).names('国贸')).toEqual(['国贸']);
  });

  test('the same sounds inside another name are no match', () => {
    expect(town([spot('国务院侨务办公室', 'office=government')]).names('五元桥')).toEqual([]);
  });

  test.each(['3号楼', '甲12号', 'B座', 'B2', '北京南站12站台'])('%s is no place to drive to', (name) => {
    expect(town([spot(name, 'building=yes')]).names(name)).toEqual([]);
  });
});

describe('duplicates', () => {
  const park = [
    spot('紫竹院', 'highway=bus_stop', 0.5),
    spot('紫竹院', 'leisure=park', 0.1),
    outline('紫竹院', 'leisure=park', 0, 400),
  ];

  test('a node, its outline and its bus stop are one result', () => {
    expect(town(park).search('紫竹院')).toMatchObject([at(0)]);
  });

  test('a terminus takes in its subway station, and is not called one', () => {
    const { search } = town([spot('北京南', 'public_transport=station'), spot('北京南站', 'station=subway', 0.2)]);
    expect(search('北京南站')).toMatchObject([{ name: '北京南站', address: '火车站' }]);
    expect(search('bjnz', { lang: 'en' })).toMatchObject([{ name: 'Beijing South Railway Station' }]);
  });

  test("an interchange's exits are one bridge", () => {
    const exits = [0, 0.4].map((east) => spot('健翔桥', 'highway=motorway_junction', east));
    expect(town(exits).search('健翔桥')).toMatchObject([{ address: '桥' }]);
  });

  test('the station of the same name is another', () => {
    expect(town([...park, spot('紫竹院', 'station=subway', 0.6)]).search('紫竹院')).toHaveLength(2);
  });
});

describe('ids', () => {
  test('an id survives the place being redrawn among new neighbours', () => {
    const before = town([spot('地坛公园', 'leisure=park', 2)]);
    const after = town([spot('安定门', 'station=subway', 1), outline('地坛公园', 'tourism=attraction', 1.95, 300)]);
    expect(after.search('地坛公园')[0].id).toBe(before.search('地坛公园')[0].id);
  });

  test('branches a street apart have their own', () => {
    const [first, second] = town([spot('便利蜂', 'shop=convenience'), spot('便利蜂', 'shop=convenience', 0.1)]).search(
      '便利蜂',
    );
    expect(first.id).not.toBe(second.id);
  });
});

describe('on a map with roads', () => {
  const map = asciiMap(
    `
    a-m-b-n-c---d---e
    `,
    {
      cellM: 500,
      ways: {
        amb: { name: '文化路' },
        bnc: { name: '知春路' },
        cd: { name: '北京-拉萨高速公路', ref: 'G6', 'bridge:name': '健翔桥' },
        de: { name: '文化路' },
      },
      facts: {
        amb: ['ring2.inside', 'ring3.inside', 'ring4.inside', 'ring5.inside', 'ring6.inside'],
        bnc: ['ring4.inside', 'ring5.inside', 'ring6.inside'],
      },
    },
  );
  const beside = (letter: string, name: string, kind: string, heading = 0) => {
    const { lat, lng } = moveBy(map.at(letter), heading, 100);
    return { ...spot(name, kind), geometry: { kind: 'point' as const, at: [lat, lng] as [number, number] } };
  };
  const { search, names, labelAt } = town(
    [
      outline('海淀区', 'boundary=administrative', 0, 30_000, { admin_level: '6' }),
      beside('m', '物美', 'shop=supermarket'),
      beside('n', '物美', 'shop=supermarket'),
      beside('n', '物美', 'shop=supermarket', 180),
      beside('n', '罗庄', 'landuse=residential', 20),
      beside('n', '太月园', 'landuse=residential', 160),
    ],
    map,
  );

  test('address lines tell namesakes apart', () => {
    expect(
      search('物美')
        .map(({ address }) => address)
        .sort(),
    ).toEqual([
      '商店 · 海淀区 · 三环至四环 · 近知春路、太月园',
      '商店 · 海淀区 · 三环至四环 · 近知春路、罗庄',
      '商店 · 海淀区 · 二环内 · 近文化路',
    ]);
    expect(search('罗庄', { lang: 'en' })[0].address).toBe('Housing · Haidian · 3rd to 4th Ring · near Zhichun Road');
  });

  test('an English address line has no Chinese in it', () => {
    expect(search('物美', { lang: 'en' }).map(({ address }) => address)).toContain(
      'Shop · Haidian · 3rd to 4th Ring · near Zhichun Road and Taiyueyuan',
    );
    const shop = spot('物美', 'shop=yes', 0, { 'addr:street': '建国路', 'addr:housenumber': '88' });
    expect(town([shop]).search('物美', { lang: 'en' })[0].address).toBe('Shop · 88 Jianguo Road');
  });

  test('a road is one result at its middle, and a namesake elsewhere is another', () => {
    expect(distanceM(search('知春路')[0], map.at('n'))).toBeLessThan(80);
    expect(names('文化路')).toEqual(['文化路', '文化路']);
  });

  test('expressways and bridges go by the names that drivers use', () => {
    expect(['京藏', 'g6', '北京-拉萨高速', '健翔桥'].map((query) => names(query)[0])).toEqual([
      '京藏高速',
      '京藏高速',
      '京藏高速',
      '健翔桥',
    ]);
  });

  test('a position is labelled by the place there, the place near it, or its coordinates', () => {
    expect(labelAt(moveBy(map.at('m'), 0, 100), 'zh')).toBe('物美');
    expect(labelAt(moveBy(map.at('m'), 0, 200), 'en')).toBe('Near 物美');
    expect(labelAt({ lat: 40.5, lng: 117 }, 'zh')).toBe('40.50000, 117.00000');
  });
});

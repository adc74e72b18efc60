import { placesReplySchema } from '@bjnav/core/api';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { km, spot, town } from './town';

const { search, names } = town([
  spot('北京大学', 'amenity=university', -8, { 'name:en': 'Peking University' }),
  spot('北京师范大学', 'amenity=university', -3),
  spot('北京大学第三医院', 'amenity=hospital', -4),
  spot('首都医科大学附属北京同仁医院', 'amenity=hospital', 2),
  spot('同仁医院口袋公园', 'leisure=park', 2.2),
  spot('中国人民大学附属中学', 'amenity=school', -7),
  spot('北京市第八十中学', 'amenity=school', 7),
  spot('北京大兴国际机场', 'aeroway=aerodrome', 40),
  spot('首都机场2号航站楼', 'aeroway=terminal', 25),
  spot('北京北', 'railway=station', -5),
  spot('国家游泳中心', 'leisure=sports_centre', 1),
  spot('圆明园遗址公园', 'tourism=attraction', -9, { 'name:en': 'Old Summer Palace' }),
  spot('朝阳公园', 'leisure=park', 6),
  spot('朝阳大悦城', 'shop=mall', 10),
  spot('银河SOHO', 'building=commercial', 3),
  spot('十里堡', 'station=subway', 9),
  spot('中关村', 'station=subway', -7.5),
  spot('绿地中心', 'building=office', 12),
  spot('华熙体育馆', 'leisure=stadium', -11, { old_name: '五棵松体育馆;万事达中心', short_name: '华熙' }),
  spot('现代城', 'building=office', 5, { 'addr:street': '建国路', 'addr:housenumber': '88' }),
  spot('麦当劳 McDonald’s', 'amenity=fast_food', 0),
  spot('麦当劳', 'amenity=fast_food', 9.3),
  spot('中国石化', 'amenity=fuel', 4),
  spot('十号线', 'railway=subway'),
]);

describe.each(
  Object.entries({
    'a part': {
      大悦城: '朝阳大悦城',
      圆明园: '圆明园遗址公园',
      同仁医院: '首都医科大学附属北京同仁医院',
      悦: '朝阳大悦城',
    },
    'a short name': {
      北大: '北京大学',
      北师大: '北京师范大学',
      北医三院: '北京大学第三医院',
      人大附中: '中国人民大学附属中学',
      大兴机场: '北京大兴国际机场',
      水立方: '国家游泳中心',
    },
    'another mapped name': { 万事达中心: '华熙体育馆', 建国路88号: '现代城' },
    'a number written another way': {
      '80中': '北京市第八十中学',
      二号航站楼: '首都机场2号航站楼',
      首都机场t2: '首都机场2号航站楼',
    },
    'a name with its kind': { 中关村地铁站: '中关村', 北京北站: '北京北站', 加油站: '中国石化' },
    'a name after the city and district': { 北京圆明园: '圆明园遗址公园', 北京市东城区银河SOHO: '银河SOHO' },
    pinyin: {
      chaoyangdayuecheng: '朝阳大悦城',
      'Zhōng guān cūn': '中关村',
      yuanmingy: '圆明园遗址公园',
      beishida: '北京师范大学',
      shilipu: '十里堡',
      shilibao: '十里堡',
      lvdi: '绿地中心',
      ludi: '绿地中心',
      朝阳dayuecheng: '朝阳大悦城',
    },
    initials: { bjdx: '北京大学', YMY: '圆明园遗址公园', yhsoho: '银河SOHO', zhgcun: '中关村' },
    'traditional characters': { 圓明園: '圆明园遗址公园', 北京師範大學: '北京师范大学', 北醫三院: '北京大学第三医院' },
    'a wrong character of the right sound': { 园明园: '圆明园遗址公园' },
    English: {
      'peking university': '北京大学',
      'the old summer palace': '圆明园遗址公园',
      'palace summer': '圆明园遗址公园',
      'Chaoyang Park': '朝阳公园',
      'Beijing North Railway Station': '北京北站',
      mcdonalds: '麦当劳',
    },
    'full-width and spaced text': {
      '银河\u3000ＳＯＨＯ': '银河SOHO',
      ' 朝阳·大悦城 ': '朝阳大悦城',
      '大悦城 朝阳': '朝阳大悦城',
    },
  }),
)('%s', (_, cases) => {
  test.each(Object.entries(cases))('%s finds %s first', (query, name) => expect(names(query)[0]).toBe(name));
});

test.each(['十里堡 麦当劳', '麦当劳十里堡'])('%s finds the branch at that place', (query) => {
  expect(search(query)[0]).toMatchObject({ name: '麦当劳', lng: expect.closeTo(km(9.3).lng, 5) });
});

test('a place is found though the map lacks the part of it that was asked for', () => {
  expect(names('朝阳大悦城地下车库')).toEqual(['朝阳大悦城']);
});

test('coordinates are a result of their own', () => {
  expect(search('39.9075，116.392')).toEqual([
    { id: '@39.907500,116.392000', name: '麦当劳附近', address: '39.90750, 116.39200', lat: 39.9075, lng: 116.392 },
  ]);
});

test('the English name is shown in English, unless Chinese was typed', () => {
  expect([names('beida', { lang: 'en' })[0], names('北大', { lang: 'en' })[0]]).toEqual([
    'Peking University',
    '北京大学',
  ]);
});

test.each(['', '  ', '.*', '🚗', '上海外滩', '不存在的地方zgc', 'ymy nowhere', 'constructor', '十号线'])(
  '%j finds nothing',
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test('any text gives a well-formed reply with no place twice', () => {
  const unit = fc.oneof(fc.constantFrom(...'北京大学园 ,3bjdx'), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit }), (query) => {
      const { places } = placesReplySchema.parse({ places: search(query) });
      expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
    }),
    { numRuns: 500 },
  );
});

import { KINDS } from './kinds';
import type { Place } from './place';

/** What the city calls its landmarks, where that cannot be worked out from the name or would fit several names. */
const NICKNAMES = new Map(
  Object.entries({
    国家体育场: ['鸟巢', "Bird's Nest"],
    国家游泳中心: ['水立方', '冰立方', 'Water Cube'],
    国家速滑馆: ['冰丝带', 'Ice Ribbon'],
    国家大剧院: ['巨蛋'],
    中国国家博物馆: ['国博'],
    中国国家图书馆: ['国图'],
    中国人民革命军事博物馆: ['军博'],
    首都博物馆: ['首博'],
    故宫博物院: ['紫禁城'],
    中央电视台总部: ['大裤衩', '央视大楼', 'CCTV'],
    中信大厦: ['中国尊'],
    工人体育场: ['工体'],
    首都体育馆: ['首体'],
    北京展览馆: ['北展'],
    全国农业展览馆: ['农展馆'],
    奥林匹克森林公园: ['奥森'],
    国贸: ['CBD'],
    中国国际贸易中心: ['国贸中心', '国贸商城'],
    五棵松体育馆: ['凯迪拉克中心'],
    北京西站: ['北京西客站'],
    北京大学: ['北大', 'PKU'],
    中国人民大学: ['人大'],
    中央民族大学: ['民大'],
    北京航空航天大学: ['北航'],
    北京理工大学: ['北理', '北理工'],
    北京师范大学: ['北师大'],
    首都师范大学: ['首师大'],
    北京邮电大学: ['北邮'],
    北京交通大学: ['北交大'],
    北京科技大学: ['北科大'],
    北京工业大学: ['北工大'],
    北京林业大学: ['北林', '林大'],
    中国农业大学: ['农大'],
    中国政法大学: ['法大'],
    北京外国语大学: ['北外'],
    北京第二外国语学院: ['二外'],
    中央戏剧学院: ['中戏'],
    北京语言大学: ['北语'],
    北京化工大学: ['北化'],
    北京电影学院: ['北影', '北电'],
    中国传媒大学: ['中传', '广院'],
    对外经济贸易大学: ['贸大'],
    北京大学第一医院: ['北大医院'],
    中国人民解放军总医院: ['301医院'],
    北京首都国际机场: ['PEK'],
    北京大兴国际机场: ['PKX'],
    首都机场高速: ['机场高速'],
  }),
);

const digit = (numeral: string): number => '一二三四五六七八九'.indexOf(numeral) + 1;

/** The regular ways in which a formal name is shortened. Each works on what the ones before it made. */
const SHORTENINGS: ((name: string) => string)[] = [
  (name) => name.replace('国际机场', '机场').replace('科学技术', '科技').replace('奥林匹克森林公园', '奥森'),
  (name) => name.replace(/(\d|[一二三四])号航站楼/, 'T$1航站楼'),
  (name) => name.replace(/^北京大学第(.)医院/, '北医$1院'),
  (name) => name.replace(/^北京大学(?=.)/, '北大').replace(/^中国人民大学(?=.)/, '人大'),
  (name) => name.replace(/(?:大学)?附属([中小])学/, '附$1'),
  (name) => name.replace(/第([\d〇零一二三四五六七八九十]+)中学/, '$1中'),
  (name) =>
    name.replace(
      /([二三四五六七八九])?十([一二三四五六七八九])?(?=[中号])/,
      (_, tens = '一', ones = '〇') => `${digit(tens)}${digit(ones)}`,
    ),
];
const MAY_BE_SHORTENED = /机场|航站楼|[大中小科]学|十|森林/;

const nicknamesOf = (name: string): string[] =>
  NICKNAMES.get(name.replace(/[(（].*/, '')) ?? NICKNAMES.get(name.replace(/^北京|大楼$/g, '')) ?? [];

export const hasNickname = (name: string): boolean => nicknamesOf(name).length > 0;

function everydayNames({ name, kind }: Place): string[] {
  const names = [...nicknamesOf(name)];
  if (MAY_BE_SHORTENED.test(name)) {
    let short = name;
    for (const shorten of SHORTENINGS) names.push((short = shorten(short)));
  }
  const stem = name.replace(/(?:火车|地铁)?站$/, '');
  if (kind === KINDS.subwayStation) names.push(`${stem}站`, `${name}地铁站`);
  if (kind === KINDS.terminus || kind === KINDS.railwayStation || (kind === KINDS.subwayStation && stem !== name))
    names.push(`${stem}站`, `${stem}火车站`);
  if (kind === KINDS.district) names.push(name.replace(/(?<=..)[区市]$/, ''));
  return names;
}

/** Adds the names that people use for the place and the map may not list. */
export const withEverydayNames = (place: Place): Place => ({
  ...place,
  otherNames: [...place.otherNames, ...everydayNames(place)],
});

import { ringName } from '@bjnav/core/phrases';
import { RINGS } from '@bjnav/core/rules';
import { memoized } from '../../directions/caches';
import { everydayRoadName } from '../../directions/everydayRoadName';
import type { Tags } from '../../pack';
import { hasHan, unitsOf } from '../fold';
import { spellUnits } from './spelling';

const PARTS: Tags = { 东: 'East', 南: 'South', 西: 'West', 北: 'North', 中: 'Middle' };
/** Translated only at the end of a name: 桥 is Bridge in 三元桥, and not in 酒仙桥路. */
const KIND_WORDS: Tags = {
  高速路: 'Expressway',
  高速: 'Expressway',
  快速路: 'Expressway',
  快速: 'Expressway',
  联络线: 'Link',
  斜街: 'Byway',
  公路: 'Road',
  路: 'Road',
  大街: 'Avenue',
  大道: 'Avenue',
  街: 'Street',
  胡同: 'Hutong',
  巷: 'Lane',
  立交桥: 'Interchange',
  大桥: 'Bridge',
  桥: 'Bridge',
  环岛: 'Roundabout',
  隧道: 'Tunnel',
  收费站: 'Toll Gate',
  站: 'Station',
  镇: 'Town',
  家园: 'Jiayuan',
  花园: 'Garden',
};
/** Translated wherever they stand. */
const WORDS: Tags = {
  东长安街: "East Chang'an Avenue",
  西长安街: "West Chang'an Avenue",
  北京站: 'Beijing Station',
  北京: 'Beijing',
  东站: 'East Station',
  南站: 'South Station',
  西站: 'West Station',
  北站: 'North Station',
  首都: 'Capital',
  国家: 'National',
  国际: 'International',
  第二: 'Second',
  奥林匹克: 'Olympic',
  机场: 'Airport',
  森林: 'Forest',
  公园: 'Park',
  大学: 'University',
  医院: 'Hospital',
  联络线: 'Link',
  工人: "Workers'",
  体育场: 'Stadium',
  博物馆: 'Museum',
  购物中心: 'Mall',
  广场: 'Square',
  滨河: 'Riverside',
  东里: 'Dongli',
  南里: 'Nanli',
  西里: 'Xili',
  北里: 'Beili',
  小区: 'Estate',
  社区: 'Estate',
  公寓: 'Apartments',
};

const RING = /^([东南西北])?(.环)([东南西北中])?路?$/;
const ROAD = new RegExp(`^(.{2,}?)(?:([东南西北中])?(${Object.keys(KIND_WORDS).join('|')}))?$`);
const AROUND_WORDS = new RegExp(`(${Object.keys(WORDS).join('|')})`);

/** One word, with an apostrophe where a syllable would run into the one before: Chang'an. */
function asWord(text: string): string {
  const units = unitsOf(text);
  const word = spellUnits(units)
    .local.map((syllable, i) => {
      if (syllable === units[i]) return syllable.toUpperCase();
      if (i > 0 && !hasHan(units[i - 1])) return ` ${syllable}`;
      return i > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable;
    })
    .join('');
  return word.replace(/([a-z])([A-Z\d])/g, '$1 $2').replace(/(?:^| )[a-z]/g, (first) => first.toUpperCase());
}

function translate(name: string): string {
  if (!hasHan(name)) return '';
  if (WORDS[name]) return WORDS[name];
  if (/..辅[路道]$/.test(name)) return `${romanize(name.slice(0, -2)) || name.slice(0, -2)} service road`;
  const [, side = '', ringText, section = ''] = RING.exec(name) ?? [];
  const ring = RINGS.map(ringName).find(({ zh }) => zh === ringText);
  const [, stem = name, part = '', kind = ''] = ROAD.exec(name) ?? [];
  const words = ring
    ? [PARTS[side], ring.en, PARTS[section], 'Road']
    : [...stem.split(AROUND_WORDS).map((text) => text && (WORDS[text] ?? asWord(text))), PARTS[part], KIND_WORDS[kind]];
  return words.filter(Boolean).join(' ');
}

/** An English name made from a Chinese one: `Zhongguancun East Road`, `North 4th Ring West Road`. */
export const romanize = memoized((name: string) => translate(everydayRoadName(name)));

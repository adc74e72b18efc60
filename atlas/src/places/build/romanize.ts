import { ringName } from '@bjnav/core/phrases';
import { RINGS } from '@bjnav/core/rules';
import { memoized } from '../../directions/caches';
import { everydayRoadName } from '../../directions/everydayRoadName';
import type { Tags } from '../../pack';
import { hasHan, unitsOf } from '../fold';
import { spellUnits } from './spelling';

const PARTS: Tags = { 东: 'East', 南: 'South', 西: 'West', 北: 'North', 中: 'Middle' };
const KIND_WORDS: Tags = {
  高速路: 'Expressway',
  高速: 'Expressway',
  快速路: 'Expressway',
  快速: 'Expressway',
  联络线: 'Link',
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
  区: 'District',
};
const STEMS: Tags = { 机场: 'Airport', 首都机场: 'Capital Airport' };

const RING = /^([东南西北])?(.环)([东南西北中])?路?$/;
const ROAD = new RegExp(`^(.{2,}?)(?:([东南西北中])?(${Object.keys(KIND_WORDS).join('|')}))?$`);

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
  if (/..辅[路道]$/.test(name)) return `${romanize(name.slice(0, -2)) || name.slice(0, -2)} service road`;
  const [, side = '', ringText, section = ''] = RING.exec(name) ?? [];
  const ring = RINGS.map(ringName).find(({ zh }) => zh === ringText);
  const [, stem = name, part = '', kind = ''] = ROAD.exec(name) ?? [];
  const words = ring
    ? [PARTS[side], ring.en, PARTS[section], 'Road']
    : [STEMS[stem] ?? asWord(stem), PARTS[part], KIND_WORDS[kind]];
  return words.filter(Boolean).join(' ');
}

/** An English name for a road that the map names in Chinese only: `Zhongguancun East Road`, `North 4th Ring West Road`. */
export const romanize = memoized((name: string) => translate(everydayRoadName(name)));

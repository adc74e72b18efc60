import { ringName } from '@bjnav/core/phrases';
import type { Ring } from '@bjnav/core/rules';
import type { Tags } from '../pack';

export interface Names {
  /** Chinese where the map has it. */
  name: string;
  nameEn: string;
}

const HAN = /\p{Script=Han}/u;
const ONLY_HAN = /^\p{Script=Han}+$/u;
const BRACKETED_LATIN = /\s*[(（]([^()（）\p{Script=Han}]*\p{Ll}{2}[^()（）\p{Script=Han}]*)[)）]/u;
// A translation has lower-case words. The Latin in 望京 SOHO or T3 航站楼 is part of the name.
const isTranslation = (words: string[]): boolean => words.some((word) => /\p{Ll}{2}/u.test(word));

const ENGLISH_RING = /^(?:(north|south|east|west) )?([2-6])(?:nd|rd|th) ring(?: road)?$/i;
const COMPASS: Tags = { north: '北', south: '南', east: '东', west: '西' };

const ENGLISH_RADIAL = /^Jing(cheng|ha|hu|jin|kai|ping|xin|zang) Expressway$/;
const RADIALS: Tags = { cheng: '承', ha: '哈', hu: '沪', jin: '津', kai: '开', ping: '平', xin: '新', zang: '藏' };

/** For the rings and expressways, long pieces of which are named in English only. */
function chineseNameOf(english: string): string | undefined {
  const radial = ENGLISH_RADIAL.exec(english);
  if (radial) return `京${RADIALS[radial[1]]}高速`;
  const match = ENGLISH_RING.exec(english);
  return match ? `${COMPASS[match[1]?.toLowerCase()] ?? ''}${ringName(Number(match[2]) as Ring).zh}` : undefined;
}

function splitLanguages(text: string): { chinese: string; latin: string } {
  if (!HAN.test(text)) return { chinese: '', latin: text.trim() };
  const words = text.replace(BRACKETED_LATIN, '').trim().split(/\s+/);
  const before = words.slice(
    0,
    words.findIndex((word) => HAN.test(word)),
  );
  const after = words.slice(words.findLastIndex((word) => HAN.test(word)) + 1);
  const kept = words.slice(isTranslation(before) ? before.length : 0, isTranslation(after) ? -after.length : undefined);
  return {
    chinese: kept.join(' ').replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, ''),
    latin: [after, before].find(isTranslation)?.join(' ') ?? BRACKETED_LATIN.exec(text)?.[1] ?? '',
  };
}

/** Sorts out names mapped as `京密路 Jingmi Road`, `云景东路 (yúnjǐng dōng lù)` or `5th Ring road`. */
export function cleanNames(tags: Tags): Names {
  const taggedEn = tags['name:en']?.split(';')[0].trim() ?? '';
  if (tags.name && ONLY_HAN.test(tags.name)) return { name: tags.name, nameEn: taggedEn };
  const parts = [tags.name, tags['name:zh-Hans'], tags['name:zh']].flatMap(
    (text) => text?.split(';').map(splitLanguages) ?? [],
  );
  const latin = parts.map((part) => part.latin).filter(Boolean);
  const chinese = parts.find((part) => part.chinese)?.chinese ?? latin.map(chineseNameOf).find(Boolean);
  const nameEn = taggedEn || (latin[0] ?? '');
  return { name: chinese ?? latin[0] ?? nameEn, nameEn };
}

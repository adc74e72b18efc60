/** A voice as the system reports it. Only browsers give `localService`. */
export interface SystemVoice {
  identifier: string;
  name: string;
  language: string;
  quality?: string;
  localService?: boolean;
}

const VARIETIES = ['mandarin', 'taiwan', 'cantonese'] as const;
const QUALITIES = ['premium', 'enhanced', 'standard', null] as const;

export interface ChineseVoice {
  id: string;
  name: string;
  variety: (typeof VARIETIES)[number];
  quality: (typeof QUALITIES)[number];
  needsNetwork: boolean;
}

export const isChinese = (language: string): boolean => /^(zho?|cmn|yue)([-_]|$)/i.test(language);

function varietyOf(language: string): ChineseVoice['variety'] {
  const tags = language.toLowerCase().split(/[-_#]+/);
  const has = (...wanted: string[]): boolean => wanted.some((tag) => tags.includes(tag));
  if (has('yue') || (!has('cmn') && has('hk', 'hkg', 'mo', 'mac'))) return 'cantonese';
  return has('tw', 'twn') ? 'taiwan' : 'mandarin';
}

function qualityOf({ identifier, quality }: SystemVoice): ChineseVoice['quality'] {
  // expo-speech reports Apple's premium voices as its default quality.
  if (identifier.includes('.premium.')) return 'premium';
  if (!quality) return null;
  return quality === 'Enhanced' ? 'enhanced' : 'standard';
}

/** Engines name voices for programmers. Each pair rewrites one engine's habit. */
const NAME_HABITS: [RegExp, string][] = [
  // Chinese (Mandarin, latin as Pinyin)+Pablo espeak-ng
  [/^Chinese \(\w+(?:, latin as (?:English|(\w+)))?\)(?:\+(.+?))?(?: espeak\S*)?$/, 'eSpeak $2 $1'],
  // Microsoft Xiaoxiao Online (Natural) - Chinese (Mainland)
  [/^Microsoft (\w+).*$/, '$1'],
  // Eddy (Chinese (China mainland))
  [/^(.+) \((?:Chinese|中文).*$/, '$1'],
  // cmn-cn-x-ccc-local
  [/^[a-z]{2,3}-[a-z]{2}-x-(\w+?)(?:#(\w+))?-(?:local|network)$/, 'Google $1 $2'],
  // zh-CN-language
  [/^[a-z]{2,3}[-_][a-z]{2,3}[-_](?:language|default)$/i, 'Android'],
  // zh-CN-SMTf00
  [/^[a-z]{2,3}-[a-z]{2}-SMT(\w+)$/i, 'Samsung $1'],
];

function readableName({ name, identifier }: SystemVoice): string {
  const habit = NAME_HABITS.find(([pattern]) => pattern.test(name));
  return (habit ? name.replace(...habit) : name).replace(/[\s_]+/g, ' ').trim() || identifier;
}

/** Apple's Eloquence set and eSpeak's variants are character voices, which nobody wants by default. */
const isCharacterVoice = (id: string): boolean => /eloquence|\+/.test(id);

/** This eSpeak voice turns 右转 into "you4 zhuan3" and reads that as English. */
const misreadsChinese = (id: string): boolean => id.includes('latin as English');

function rankOf({ id, variety, quality, needsNetwork }: ChineseVoice): string {
  const drawbacks = [misreadsChinese(id), needsNetwork, isCharacterVoice(id)];
  return [VARIETIES.indexOf(variety), ...drawbacks.map(Number), QUALITIES.indexOf(quality)].join('');
}

/** The Chinese voices among all that are installed: Mandarin first, and within a variety the best to drive by. */
export function chineseVoices(installed: readonly SystemVoice[]): ChineseVoice[] {
  const byOrder = new Map<string, ChineseVoice>();
  for (const voice of installed) {
    if (!isChinese(voice.language)) continue;
    const variety = varietyOf(voice.language);
    const id = voice.identifier;
    const needsNetwork = voice.localService === false || id.endsWith('-network');
    const listed = { id, name: readableName(voice), variety, quality: qualityOf(voice), needsNetwork };
    byOrder.set(`${rankOf(listed)} ${listed.name.toLowerCase()}\n${id}`, listed);
  }
  return [...byOrder].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, voice]) => voice);
}

/** The chosen voice, or else the default. Cantonese speaks only when chosen: most drivers here would not follow it. */
export function voiceInUse(voices: readonly ChineseVoice[], chosenId: string | null): ChineseVoice | null {
  return voices.find(({ id }) => id === chosenId) ?? voices.find(({ variety }) => variety !== 'cantonese') ?? null;
}

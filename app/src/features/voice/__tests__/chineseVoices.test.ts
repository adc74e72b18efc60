import { chineseVoices, voiceInUse } from '../chineseVoices';

const voice = (name: string, language: string, rest = {}) => ({ identifier: name, name, language, ...rest });

it.each([
  ['zh', 'mandarin'],
  ['zh_CN_#Hans', 'mandarin'],
  ['zho-CHN', 'mandarin'],
  ['cmn-LATN-PINYIN', 'mandarin'],
  ['zh-TW', 'taiwan'],
  ['cmn-Hant-TW', 'taiwan'],
  ['zho_TWN', 'taiwan'],
  ['zh-HK', 'cantonese'],
  ['yue', 'cantonese'],
  ['zh-yue', 'cantonese'],
  ['en-HK', undefined],
  ['ja-JP', undefined],
  ['zu-ZA', undefined],
  ['', undefined],
])('reads the tag "%s" as %s', (tag, variety) => {
  expect(chineseVoices([voice('a', tag)])[0]?.variety).toBe(variety);
});

it.each([
  ['Tingting', 'Tingting'],
  ['Eddy (Chinese (China mainland))', 'Eddy'],
  ['Microsoft Huihui - Chinese (Simplified, PRC)', 'Huihui'],
  ['cmn-cn-x-ccc-local', 'Google ccc'],
  ['cmn-cn-x-ssa#female_1-local', 'Google ssa female 1'],
  ['zh-CN-language', 'Android'],
  ['zh-CN-SMTf00', 'Samsung f00'],
  ['Chinese (Cantonese) espeak-ng', 'eSpeak'],
  ['Chinese (Mandarin, latin as Pinyin)+Mr_Serious espeak-ng', 'eSpeak Mr Serious Pinyin'],
])('names "%s" as "%s"', (name, readable) => {
  expect(chineseVoices([voice(name, 'zh-CN')])[0].name).toBe(readable);
});

it('puts first the Mandarin voice that is best to drive by, and lists each voice once', () => {
  const best = [
    voice('com.apple.voice.premium.zh-CN.Lili', 'zh-CN', { quality: 'Default' }),
    voice('enhanced', 'zh-CN', { quality: 'Enhanced' }),
    voice('compact', 'zh-CN', { quality: 'Default' }),
    voice('com.apple.eloquence.zh-CN.Grandma', 'zh-CN', { quality: 'Default' }),
    voice('cmn-cn-x-ccc-network', 'zh-CN', { quality: 'Enhanced' }),
    voice('Chinese (Mandarin, latin as English) espeak-ng', 'cmn'),
    voice('Meijia', 'zh-TW', { quality: 'Enhanced' }),
    voice('Aasing', 'zh-HK', { quality: 'Enhanced' }),
  ];
  const listed = chineseVoices([...best, ...best].reverse());
  expect(listed.map(({ id }) => id)).toEqual(best.map(({ identifier }) => identifier));
  expect(listed.slice(0, 3).map(({ quality }) => quality)).toEqual(['premium', 'enhanced', 'standard']);
  expect(listed[5].quality).toBeNull();
});

it('speaks Cantonese only by choice', () => {
  const voices = chineseVoices([voice('Sinji', 'zh-HK')]);
  expect(voiceInUse(voices, null)).toBeNull();
  expect(voiceInUse(voices, 'gone')).toBeNull();
  expect(voiceInUse(voices, 'Sinji')).toBe(voices[0]);
});

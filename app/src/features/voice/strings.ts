import { defineStrings } from '@/i18n';

/** Guidance speaks Chinese in either language, so the preview does too. */
export const PREVIEW_SENTENCE = '前方500米右转，进入北四环东路';

export const strings = defineStrings({
  en: {
    title: 'Navigation voice',
    off: 'Voice off',
    offHint: 'Show directions as text only',
    dependsOnDevice:
      'The available voices and their quality depend on the voices installed on this device. Prompts are spoken in Chinese.',
    count: (count: number) => `${count} voices`,
    chosen: (name: string) => `Chosen: ${name}`,
    preview: (name: string) => `Preview ${name}`,
    stopPreview: (name: string) => `Stop the preview of ${name}`,
    didNotPlay: "Couldn't play. Try again or choose another.",
    systemDefault: 'Default',
    needsNetwork: 'Needs internet',
    variety: { mandarin: 'Mandarin', taiwan: 'Taiwan Mandarin', cantonese: 'Cantonese' },
    quality: { premium: 'Premium', enhanced: 'Enhanced', standard: 'Standard' },
    trouble: {
      noVoice: 'No Chinese voice is installed, so prompts are silent.',
      onlyCantonese: 'No Mandarin voice is installed. Prompts are silent unless you choose a Cantonese one.',
      fellBack: 'The voice you chose is no longer installed. The default Chinese voice is used instead.',
      notHeard: "The voice couldn't play. Try it again, or choose another.",
    },
    install: {
      ios: 'To add one, open Settings › Accessibility › Spoken Content (or Read & Speak) › Voices › Chinese.',
      android: 'To add one, search Settings for "Text-to-speech", then install Chinese under the engine\'s voice data.',
      web: "To add one, install Chinese speech in your system's language settings (on Linux, speech-dispatcher and espeak-ng), then restart the browser.",
    },
    recheck: 'Check again',
  },
  zh: {
    title: '导航语音',
    off: '关闭语音',
    offHint: '只显示文字指引',
    dependsOnDevice: '可用的语音及其音质取决于本机已安装的系统语音。',
    count: (count) => `共 ${count} 种语音`,
    chosen: (name) => `已选：${name}`,
    preview: (name) => `试听 ${name}`,
    stopPreview: (name) => `停止试听 ${name}`,
    didNotPlay: '播放失败，请重试或换一种语音。',
    systemDefault: '默认',
    needsNetwork: '需联网',
    variety: { mandarin: '普通话', taiwan: '台湾普通话', cantonese: '粤语' },
    quality: { premium: '高级音质', enhanced: '优化音质', standard: '标准音质' },
    trouble: {
      noVoice: '本机没有安装中文语音，无法播报。',
      onlyCantonese: '本机没有普通话语音。选择一种粤语语音后才会播报。',
      fellBack: '所选语音已不在本机，现改用默认中文语音。',
      notHeard: '语音播放失败，请重试或换一种语音。',
    },
    install: {
      ios: '安装方法：打开“设置 › 辅助功能 › 朗读内容（或阅读与朗读） › 声音 › 中文”。',
      android: '安装方法：在系统设置中搜索“文字转语音”，再到引擎的语音数据中安装中文。',
      web: '安装方法：在系统的语言设置中添加中文语音（Linux 请安装 speech-dispatcher 和 espeak-ng），然后重启浏览器。',
    },
    recheck: '重新检查',
  },
});

import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    titles: {
      undetermined: 'Use your location?',
      denied: 'Location is not allowed',
      approximate: 'Precise location is off',
      off: 'Location is switched off',
    },
    remedies: {
      undetermined: 'It is used for three things.',
      denied: 'Allow location for this app while it is in use. Until then, enter the start by hand.',
      approximate: 'An approximate position cannot tell which road you are on. Turn on precise location for this app.',
      off: 'Switch on location services in the device’s settings. Until then, enter the start by hand.',
    },
    browserRemedy:
      'Allow location in this site’s settings, beside the address bar. Until then, enter the start by hand.',
    onMap: 'To show where you are, and to start routes there.',
    onRoute: 'To follow your progress and announce each turn.',
    inBackground: 'To keep guiding you with the screen locked, only until the trip ends.',
    privacy: 'The server gets your position only to search nearby and plan a route, and does not keep it.',
    proceed: 'Continue',
    checkAgain: 'Check again',
    notNow: 'Not now',
  },
  zh: {
    titles: {
      undetermined: '允许使用你的位置？',
      denied: '定位权限未开启',
      approximate: '精确位置未开启',
      off: '定位服务已关闭',
    },
    remedies: {
      undetermined: '位置信息只有三种用途。',
      denied: '请允许本应用在使用期间获取位置。在此之前，可以手动输入起点。',
      approximate: '大致位置无法判断你在哪条路上。请为本应用开启精确位置。',
      off: '请在系统设置中打开定位服务。在此之前，可以手动输入起点。',
    },
    browserRemedy: '请在地址栏旁的网站设置中允许获取位置。在此之前，可以手动输入起点。',
    onMap: '在地图上显示你的位置，并从这里规划路线。',
    onRoute: '跟随行驶进度，播报每个转向。',
    inBackground: '锁屏后继续导航，导航结束即停止。',
    privacy: '位置仅在搜索附近地点和规划路线时发送给服务器，且不会保存。',
    proceed: '继续',
    checkAgain: '重新检查',
    notNow: '暂不',
  },
});

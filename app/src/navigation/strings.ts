import { defineStrings } from '@/i18n';
import english from '../../locales/en.json';
import chinese from '../../locales/zh-Hans.json';

export const strings = defineStrings({
  en: { appName: english.ios.CFBundleDisplayName, Map: 'Map', Vehicles: 'Vehicles', Settings: 'Settings' },
  zh: { appName: chinese.ios.CFBundleDisplayName, Map: '地图', Vehicles: '车辆', Settings: '设置' },
});

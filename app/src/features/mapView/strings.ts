import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    map: 'Map',
    credit: '© OpenStreetMap contributors',
    sample: 'Sample map, not for driving',
    old: (year: string) => `Old map, from ${year}`,
    undated: 'Map of unknown date',
    noGraphics: 'This browser cannot draw the map (WebGL is off). Search and routes still work.',
  },
  zh: {
    map: '地图',
    credit: '© OpenStreetMap 贡献者',
    sample: '示例地图，不可用于驾驶',
    old: (year: string) => `地图较旧（${year}年）`,
    undated: '地图日期不详',
    noGraphics: '此浏览器无法显示地图（WebGL 未开启），搜索和路线规划仍可使用。',
  },
});

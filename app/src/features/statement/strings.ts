import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    title: 'Independent, and for reference only',
    beforeFirstTrip: 'Before your first trip',
    understood: 'I understand',
    mapDate: 'Map data',
    rulesDate: 'Rules checked',
    rotationEnd: 'Rotation covers to',
    sampleMap: 'Sample map',
    undated: 'Date unknown',
    notLoaded: 'Not loaded',
    unpublished: 'Not published yet',
    credit: 'Map data © OpenStreetMap contributors, under the Open Database License (ODbL).',
  },
  zh: {
    title: '独立工具，仅供参考',
    beforeFirstTrip: '首次导航前请了解',
    understood: '我知道了',
    mapDate: '地图数据日期',
    rulesDate: '规则核对日期',
    rotationEnd: '尾号轮换收录至',
    sampleMap: '示例地图',
    undated: '日期不详',
    notLoaded: '尚未加载',
    unpublished: '尚未公布',
    credit: '地图数据 © OpenStreetMap 贡献者，依开放数据库许可（ODbL）使用。',
  },
});

import { defineStrings } from '@/i18n';

const capitalised = (text: string): string => text[0].toUpperCase() + text.slice(1);

export const strings = defineStrings({
  en: {
    kinds: { restriction: 'Restriction', camera: 'Camera', notice: 'Notice' },
    qualities: { nonlocal: 'non-local', fuel: 'fuel', newEnergy: 'new-energy' },
    vehicles: (qualities: string[], trucks: boolean) =>
      capitalised(
        [...(qualities.length > 0 || trucks ? qualities : ['all']), trucks ? 'trucks' : 'vehicles'].join(' '),
      ),
    hours: 'Hours',
    appliesTo: 'Applies to',
    dates: 'Dates',
    dateRange: (from: string, to: string | null) => (to ? `${from} to ${to}` : `From ${from}`),
    direction: 'Direction',
    headings: ['Northbound', 'Eastbound', 'Southbound', 'Westbound'],
    bindsNow: (plate: string) => `Applies to ${plate} now`,
    mayBindNow: (plate: string) => `May apply to ${plate} now`,
    sample: 'Sample data',
  },
  zh: {
    kinds: { restriction: '限行点', camera: '摄像头', notice: '通告' },
    qualities: { nonlocal: '外地', fuel: '燃油', newEnergy: '新能源' },
    vehicles: (qualities: string[], trucks: boolean) =>
      qualities.length > 0 || trucks ? qualities.join('') + (trucks ? '货车' : '车') : '所有车辆',
    hours: '生效时段',
    appliesTo: '适用车辆',
    dates: '有效日期',
    dateRange: (from: string, to: string | null) => (to ? `${from}至${to}` : `${from}起`),
    direction: '行驶方向',
    headings: ['由南向北', '由西向东', '由北向南', '由东向西'],
    bindsNow: (plate: string) => `当前适用于 ${plate}`,
    mayBindNow: (plate: string) => `当前可能适用于 ${plate}`,
    sample: '示例数据',
  },
});

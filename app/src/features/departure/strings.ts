import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    title: 'Departure, in Beijing time',
    leaveNow: 'Now',
    leaveAt: (moment: string) => `Leave at ${moment}`,
    today: 'Today',
    day: 'Day',
    hour: 'Hour',
    minute: 'Minute',
    marks: { restricted: 'restricted', caution: 'not published yet' },
    anyTime: 'At any time',
    noTimedBan: 'No time-limited ban for this car on this day.',
    simulated: 'Simulation: these hours count a permit that is not real.',
    noVehicle: 'Add a car to see its restricted hours here.',
    noRules: 'Restricted hours cannot be marked until the rules have loaded in full.',
  },
  zh: {
    title: '出发时间（北京时间）',
    leaveNow: '现在',
    leaveAt: (moment: string) => `${moment} 出发`,
    today: '今天',
    day: '日期',
    hour: '小时',
    minute: '分钟',
    marks: { restricted: '限行', caution: '尚未公布' },
    anyTime: '全天',
    noTimedBan: '本车当天没有分时段的限行。',
    simulated: '模拟结果：以上时段计入了非真实的进京证。',
    noVehicle: '添加车辆后，这里会标出它的限行时段。',
    noRules: '限行规定尚未完整加载，暂时无法标出限行时段。',
  },
});

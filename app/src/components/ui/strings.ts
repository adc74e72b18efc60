import { defineStrings } from '@/i18n';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');

export const strings = defineStrings({
  en: {
    month: (year: number, month: number) => `${MONTHS[month - 1]} ${year}`,
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    beijingTime: 'Dates are in Beijing time.',
    discardTitle: 'Discard your changes?',
    discardText: "What you entered here hasn't been saved.",
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  zh: {
    month: (year, month) => `${year}年${month}月`,
    previousMonth: '上个月',
    nextMonth: '下个月',
    beijingTime: '日期均为北京时间。',
    discardTitle: '放弃修改？',
    discardText: '此页填写的内容还没有保存。',
    discard: '放弃',
    keepEditing: '继续编辑',
  },
});

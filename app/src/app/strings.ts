import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    crashTitle: 'Something went wrong',
    crashText: 'Your vehicles and settings are safe. If you are driving, follow the road signs.',
    restart: 'Start again',
  },
  zh: {
    crashTitle: '应用出了点问题',
    crashText: '车辆和设置都还在。如果正在驾驶，请按道路标志行驶。',
    restart: '重新打开',
  },
});

import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    toggle: 'Expiry reminder',
    at: (when: string) => `${when} Beijing time`,
    atIfOpen: (when: string) => `${when} Beijing time, if this page is open`,
    expired: 'This permit has expired',
    missed: (when: string) => `The reminder time, ${when}, has passed`,
    noticeTitle: (leadDays: number) => `Entry permit ends ${leadDays === 1 ? 'tomorrow' : `in ${leadDays} days`}`,
    lastDay: (day: string) => `Last valid day ${day}`,
    permissionNeeded: 'Permission needed',
    open: 'Open',
    browserTitle: 'Notifications in a browser',
    browserHow:
      'Select the icon to the left of the address bar, open the site settings, and set Notifications to Allow.',
    browserLimit: 'In a browser, results and reminders appear only while this page is open.',
  },
  zh: {
    toggle: '到期提醒',
    at: (when) => `北京时间 ${when}`,
    atIfOpen: (when) => `北京时间 ${when}，需保持本页面打开`,
    expired: '进京证已过期',
    missed: (when) => `提醒时间（${when}）已过`,
    noticeTitle: (leadDays) => (leadDays === 1 ? '进京证明天到期' : `进京证 ${leadDays} 天后到期`),
    lastDay: (day) => `有效期至${day}`,
    permissionNeeded: '需要通知权限',
    open: '查看',
    browserTitle: '浏览器中的通知',
    browserHow: '点击地址栏左侧的图标，打开网站设置，将“通知”设为“允许”。',
    browserLimit: '在浏览器中，只有本页面保持打开时才会显示结果通知和到期提醒。',
  },
});

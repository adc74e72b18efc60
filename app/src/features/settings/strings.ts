import { defineStrings } from '@/i18n';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES = { zh: '中文', en: 'English' };

export const strings = defineStrings({
  en: {
    title: 'Settings',
    subtitle: 'Voice, reminders, language and your account',
    reminders: 'Notifications',
    permission: 'Notification permission',
    permissionState: { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked yet' },
    leadTime: 'Reminder lead time',
    leadTimeHint: 'Before a permit expires, at 09:00 Beijing time.',
    days: (count: number): string => (count === 1 ? '1 day' : `${count} days`),
    general: 'General',
    language: 'Language',
    deviceLanguage: 'Device',
    account: 'Account',
    signIn: 'Sign in',
    signInHint: 'For permits, comments and feedback',
    permits: 'Permit applications',
  },
  zh: {
    title: '设置',
    subtitle: '语音、提醒、语言和账号',
    reminders: '通知',
    permission: '通知权限',
    permissionState: { granted: '已允许', denied: '已拒绝', undetermined: '尚未询问' },
    leadTime: '提前提醒',
    leadTimeHint: '在进京证到期前，于北京时间 09:00 提醒。',
    days: (count) => `${count} 天`,
    general: '通用',
    language: '语言',
    deviceLanguage: '跟随系统',
    account: '账号',
    signIn: '登录',
    signInHint: '用于进京证、评论和反馈',
    permits: '进京证申请',
  },
});

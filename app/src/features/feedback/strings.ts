import { FEEDBACK_LIMITS } from '@bjnav/core/api';
import { defineStrings } from '@/i18n';

const { min, max } = FEEDBACK_LIMITS;

export const strings = defineStrings({
  en: {
    title: 'Feedback',
    category: 'Category',
    categories: { data: 'Data', navigation: 'Routes', permit: 'Permit', other: 'Other' },
    field: 'What should we know?',
    rule: (count: number) => `${min} to ${max} characters. You have ${count}.`,
    point: 'About this point',
    privacy: 'This is sent with your email address.',
    send: 'Send feedback',
    sentTitle: 'Feedback sent',
    sentText: 'Thank you for telling us.',
    done: 'Done',
    refusals: { too_many_attempts: 'That is a lot of feedback. Try again in an hour.' },
  },
  zh: {
    title: '意见反馈',
    category: '类别',
    categories: { data: '数据', navigation: '导航', permit: '进京证', other: '其他' },
    field: '问题或建议',
    rule: (count) => `${min} 至 ${max} 字，已输入 ${count} 字`,
    point: '关于此点位',
    privacy: '反馈将连同你的邮箱一并提交。',
    send: '提交反馈',
    sentTitle: '反馈已提交',
    sentText: '我们已收到，感谢你的反馈。',
    done: '完成',
    refusals: { too_many_attempts: '反馈过于频繁，请一小时后再试。' },
  },
});

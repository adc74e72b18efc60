import { FEEDBACK_LIMITS } from '@bjnav/core/api';
import { defineStrings } from '@/i18n';

const { min, max } = FEEDBACK_LIMITS;

export const strings = defineStrings({
  en: {
    title: 'Feedback',
    category: 'Category',
    categories: { data: 'Data', navigation: 'Navigation', permit: 'Permit', other: 'Other' },
    field: 'What should we know?',
    rule: (count: number) => `${min} to ${max} characters. You have ${count}.`,
    point: 'About this point',
    privacy: "The server's operator sees this with your email address.",
    send: 'Send feedback',
    sentTitle: 'Feedback sent',
    sentText: 'Thank you. It has reached the operator of this server.',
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
    privacy: '运营方会看到反馈内容和你的邮箱。',
    send: '提交反馈',
    sentTitle: '反馈已提交',
    sentText: '谢谢，运营方已收到你的反馈。',
    done: '完成',
    refusals: { too_many_attempts: '反馈过于频繁，请一小时后再试。' },
  },
});

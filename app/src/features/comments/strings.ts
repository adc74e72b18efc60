import { COMMENT_LIMITS } from '@bjnav/core/api';
import { defineStrings } from '@/i18n';

const { min, max } = COMMENT_LIMITS;

export const strings = defineStrings({
  en: {
    title: 'Comments',
    none: 'No comments yet.',
    more: 'Show older comments',
    signIn: 'Sign in to comment',
    field: 'Add a comment',
    rule: `Use ${min} to ${max} characters`,
    post: 'Post',
    report: 'Report a mistake',
    refusals: {
      no_such_point: 'This point has been removed, so it takes no more comments.',
      too_many_attempts: 'That is a lot of comments. Try again in an hour.',
    },
  },
  zh: {
    title: '评论',
    none: '暂无评论。',
    more: '查看更早的评论',
    signIn: '登录后发表评论',
    field: '写评论',
    rule: `请输入 ${min} 至 ${max} 个字`,
    post: '发表',
    report: '信息有误？去反馈',
    refusals: {
      no_such_point: '该点位已被移除，无法再评论。',
      too_many_attempts: '评论过于频繁，请一小时后再试。',
    },
  },
});

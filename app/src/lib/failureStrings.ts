import { defineStrings } from '@/i18n/catalog';

export const failureStrings = defineStrings({
  en: {
    offline: "Can't reach the server. Check your connection and try again.",
    timeout: 'The server took too long to answer. Try again.',
    cancelled: 'That was cancelled.',
    unauthorized: 'Sign in to continue.',
    forbidden: "This account isn't allowed to do that.",
    notFound: "That isn't there any more.",
    rejected: "The server didn't accept that. Check what you entered.",
    tooMany: 'Too many attempts. Wait a minute and try again.',
    server: 'The server has a problem. Try again in a moment.',
    badReply: "The app couldn't read the server's answer. Try again, or update the app.",
    misconfigured: 'This copy of the app has no secure (HTTPS) server address. Ask its publisher for a new one.',
    unexpected: 'Something went wrong. Try again.',
  },
  zh: {
    offline: '无法连接服务器，请检查网络后重试。',
    timeout: '服务器响应超时，请重试。',
    cancelled: '操作已取消。',
    unauthorized: '请先登录。',
    forbidden: '当前账号无权进行此操作。',
    notFound: '该内容已不存在。',
    rejected: '提交失败，请检查填写的内容。',
    tooMany: '操作过于频繁，请稍等一分钟再试。',
    server: '服务暂时不可用，请稍后重试。',
    badReply: '无法读取服务器返回的内容，请重试或更新应用。',
    misconfigured: '此版本没有配置安全的（HTTPS）服务器地址，请向发布方获取新版本。',
    unexpected: '出了点问题，请重试。',
  },
});

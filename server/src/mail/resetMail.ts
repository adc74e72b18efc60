import { RESET_CODE_MINUTES } from '@bjnav/core/api';
import type { Language } from '@bjnav/core/rules';
import type { Mail } from './mailer';

const WORDS = {
  zh: {
    subject: '北京限行导航：重置密码',
    before: '请在应用中输入以下验证码，并设置新密码：',
    after: `验证码 ${RESET_CODE_MINUTES} 分钟内有效，只能使用一次。如果不是你本人操作，请忽略此邮件，密码不会改变。`,
  },
  en: {
    subject: 'Beijing Driving Restriction Navigator: reset your password',
    before: 'Enter this code in the app to choose a new password:',
    after: `It works once, for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this mail: your password stays as it is.`,
  },
};

export function resetMail(code: string, lang: Language): Omit<Mail, 'to'> {
  const { subject, before, after } = WORDS[lang];
  return { subject, text: [before, code.replace(/.{4}(?!$)/g, '$&-'), after].join('\n\n') };
}

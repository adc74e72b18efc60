import type { Bilingual } from '../rules';

/** The independence and reference-only statement. Every place that shows it takes it from here. */
export const STATEMENT: { full: Bilingual; line: Bilingual } = {
  full: {
    zh:
      '本应用是独立工具，不代表任何政府部门或交通管理机构。' +
      '限行信息仅供参考，请以道路标志、现行规定和现场指挥为准。' +
      '进京证的办理状态和有效期以官方记录为准。',
    en:
      'This app is an independent tool and does not represent any government or traffic authority. ' +
      'Restriction information is for reference only; road signs, current rules and on-site directions take precedence. ' +
      "Official records decide a permit's status and validity.",
  },
  line: {
    zh: '独立工具，仅供参考，以现场标志和官方信息为准。',
    en: 'Independent tool, for reference only. Signs and official sources come first.',
  },
};

import { defineStrings } from '@/i18n';

export const linkStrings = defineStrings({
  en: {
    title: 'Link official account',
    row: 'Official account',
    state: { unavailable: "You can't apply here", unlinked: 'Not linked', linked: 'Linked', expired: 'Link expired' },
    prompt: {
      unavailable:
        'This server is not connected to a permit authority. Apply in the 北京交警 app, then record the permit on your vehicle. Routes and reminders will use it.',
      unlinked: 'Link your official account to apply for permits and sync them.',
      expired: 'Link your official account again to apply, sync and hear of results.',
    },
    action: { unavailable: 'Record a permit', unlinked: 'Link', expired: 'Link again' },
    explanation: 'What linking does',
    sends: 'Sends your applications',
    sendsText: 'The authority gets the plate, permit type and dates.',
    reads: 'Reads their results',
    readsText: 'Our server fetches the status and validity of each.',
    keeps: 'Never sees your password',
    keepsText: "You agree on the authority's own page, and can unlink at any time.",
    unlink: 'Unlink',
    unlinkQuestion: 'Unlink the official account?',
    unlinkText: 'Applying, syncing and checking for results stop until you link again. Your applications stay.',
    expire: 'Simulate an expired link',
    refusals: {
      handoff_declined: 'Nothing was linked, because the authorization was not given.',
      bad_handoff: 'The authorization has run out. Try linking again.',
      popup_blocked: 'The browser blocked the authorization window. Allow pop-ups for this site, and try again.',
    },
  },
  zh: {
    title: '关联官方账号',
    row: '官方账号',
    state: { unavailable: '暂不支持在线办理', unlinked: '未关联', linked: '已关联', expired: '关联已过期' },
    prompt: {
      unavailable:
        '本应用未接入官方办证系统。请在“北京交警”App 办理，再到车辆页登记进京证，即可用于路线规划和到期提醒。',
      unlinked: '关联官方账号后，才能申请和同步进京证。',
      expired: '重新关联后，才能申请、同步和接收结果。',
    },
    action: { unavailable: '登记进京证', unlinked: '关联', expired: '重新关联' },
    explanation: '授权说明',
    sends: '代你提交申请',
    sendsText: '向官方提交车牌号、证件类型和日期',
    reads: '查询申请结果',
    readsText: '获取每条申请的审核状态和有效期',
    keeps: '不获取你的密码',
    keepsText: '在官方页面完成授权，可随时解除',
    unlink: '解除关联',
    unlinkQuestion: '解除与官方账号的关联？',
    unlinkText: '重新关联前将无法申请、同步或查询结果。已有的申请会保留。',
    expire: '模拟关联过期',
    refusals: {
      handoff_declined: '未完成授权，账号没有关联。',
      bad_handoff: '授权已失效，请重新关联。',
      popup_blocked: '浏览器拦截了授权窗口，请允许本站弹出窗口后重试。',
    },
  },
});

import { defineStrings } from './catalog';

export const commonStrings = defineStrings({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    save: 'Save',
    delete: 'Delete',
    retry: 'Retry',
    offline: 'Offline',
    loading: 'Loading',
    openSettings: 'Open settings',
  },
  zh: {
    back: '返回',
    cancel: '取消',
    close: '关闭',
    save: '保存',
    delete: '删除',
    retry: '重试',
    offline: '离线',
    loading: '正在加载',
    openSettings: '打开设置',
  },
});

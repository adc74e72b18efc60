export const SPOKEN_LANGUAGE = 'zh-CN';

/** expo-speech takes the whole tag for a language on Android, and would fall back to the device's for `zh-CN`. */
export const SPOKEN_LANGUAGE = 'zh';

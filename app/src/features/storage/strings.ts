import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    damaged: 'Some saved data was damaged and has been set aside. Check your vehicles and settings.',
    newer: 'Some data was saved by a newer version. Update the app to open it. Until then, changes may not be saved.',
    unreadable: "Some saved data couldn't be read. Restart the app. Until then, changes may not be saved.",
    unsaved: "Your last change couldn't be saved on this device. Free some space and make it again.",
  },
  zh: {
    damaged: '部分已保存的数据损坏，已另行留存。请核对车辆和设置。',
    newer: '部分数据由更新的版本保存，请更新应用后再打开。在此之前，修改可能无法保存。',
    unreadable: '部分已保存的数据读取失败，请重启应用。在此之前，修改可能无法保存。',
    unsaved: '刚才的修改未能保存到本机，请清理存储空间后再改一次。',
  },
});

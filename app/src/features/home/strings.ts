import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    search: 'Search for a place',
    switchVehicle: (plate: string) => `${plate}, switch car`,
    addVehicle: 'Add your car to see if it can drive today',
    noRules: "Today's rules have not loaded. Tap to retry",
    loadingRules: "Checking today's rules",
    notices: 'Notices',

    layers: 'Map layers',
    layerNames: { restriction: 'Restrictions', camera: 'Cameras', notice: 'Notices' },
    layerHints: {
      restriction: 'Entry points, and the zones closed to your car now',
      camera: 'Known ones only; there are more on the road',
      notice: 'Markers and the banner',
    },
    locate: 'Show my location',
    enableLocation: 'Enable location',
    offMap: 'You are beyond the edge of this map.',
    savedPoints: (moment: string) => `Showing points saved at ${moment}`,
    noSavedPoints: 'No restriction points are saved on this device',
    notUpdated: 'Restrictions could not be updated. Tap to retry',
  },
  zh: {
    search: '搜索目的地',
    switchVehicle: (plate: string) => `${plate}，切换车辆`,
    addVehicle: '添加车辆，查看今天是否限行',
    noRules: '今日限行规定未能加载，点按重试',
    loadingRules: '正在查询今日限行',
    notices: '通告',

    layers: '地图图层',
    layerNames: { restriction: '限行', camera: '摄像头', notice: '通告' },
    layerHints: {
      restriction: '限行入口，以及当前对本车限行的区域',
      camera: '仅含已知的摄像头，实际道路上还有更多',
      notice: '通告标记和横幅',
    },
    locate: '显示我的位置',
    enableLocation: '开启定位',
    offMap: '你的位置在地图范围之外。',
    savedPoints: (moment: string) => `显示的是 ${moment} 保存的点位`,
    noSavedPoints: '本机没有保存的限行点位',
    notUpdated: '限行信息未能更新，点按重试',
  },
});

import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    prompt: { start: 'Search for a start point', end: 'Search for a destination' },
    clearText: 'Clear the text',
    here: 'My location',
    recents: 'Recent destinations',
    clearRecents: 'Clear',
    clearRecentsTitle: 'Clear all recent destinations?',
    beginTitle: 'Find a place in Beijing',
    beginText: 'Type a name, its pinyin or a road. You can also press and hold the map to pick a spot.',
    nothingTitle: (text: string) => `No place matches “${text}”`,
    nothingText: 'Try a shorter name or a nearby road, or press and hold the map.',
    offline: 'Only recent destinations are available.',
    startHere: 'Start from here',
    goHere: 'Go here',
  },
  zh: {
    prompt: { start: '搜索起点', end: '搜索目的地' },
    clearText: '清除输入',
    here: '我的位置',
    recents: '最近的目的地',
    clearRecents: '清空',
    clearRecentsTitle: '清空所有最近的目的地？',
    beginTitle: '查找北京的地点',
    beginText: '输入名称、拼音或道路名，也可以在地图上长按选点。',
    nothingTitle: (text: string) => `没有找到“${text}”`,
    nothingText: '试试更短的名称或附近的道路，或在地图上长按选点。',
    offline: '目前只能选择最近的目的地。',
    startHere: '从这里出发',
    goHere: '去这里',
  },
});

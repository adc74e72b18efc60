/** The map names a national road by its two ends. Signs and drivers use one character of each, not always the first. */
const FAR_ENDS = new Map(
  Object.entries({
    拉萨: '藏',
    上海: '沪',
    乌鲁木齐: '新',
    港澳: '港澳',
    天津: '津',
    塘沽: '塘',
    哈尔滨: '哈',
    台北: '台',
    昆明: '昆',
    承德: '承',
    酸枣岭: '承',
    平谷: '平',
    秦皇岛: '秦',
    开封: '开',
    雄安: '雄',
  }),
);

/** 京藏高速 for 北京-拉萨高速公路. */
export const everydayRoadName = (name: string): string =>
  name
    .replace(/^北京[-—–－](.+?)(?=高速|公路)/, (ends, far: string) =>
      FAR_ENDS.has(far) ? `京${FAR_ENDS.get(far)}` : ends,
    )
    .replace(/^大庆[-—–－]广州/, '大广')
    .replace('高速公路', '高速')
    .replace('快速道路', '快速路');

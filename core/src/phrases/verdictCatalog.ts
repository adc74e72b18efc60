import type { CloseCall, Doubt, Language } from '../rules';

/** What a verdict's label names, from the gravest down. */
export type Standing = 'restricted' | 'unknown' | 'closeCall' | 'caveat' | 'partial' | 'clear';

/** The words of a verdict. Clauses start in lower case and carry no full stop, so they join into one sentence. */
export interface VerdictCatalog {
  labels: Record<Standing, string>;
  simulatedLabel(label: string | null): string;
  simulation: Record<'map' | 'permit', string>;
  clear: string;
  /** Explains a count of restrictions beside a clear verdict. */
  noneCloses: string;
  noKnownBan: string;
  but: string;
  /** Names the first rule and counts the rest, to stay short enough for a glance. */
  restricted(first: string, others: number): string;
  unnamedRule: string;
  /** `until` is null for a ban that does not lift, and `metAt` for one that binds from the start. */
  rule(title: string, zone: string, until: string | null, metAt: string | null): string;
  unnamedZone: string;
  unknown(reasons: string[]): string;
  doubts: Record<Doubt, string>;
  caveat(title: string): string;
  unnamedCaveat: string;
  points(count: number): string;
  beyondMap: Record<'startM' | 'endM', (distance: string) => string>;
  onlyAsEstimated: string;
  /** Whole sentences. */
  closeCall: Record<CloseCall['kind'], (boundary: string, deadline: string, spareMinutes: number) => string>;
  unnamedBoundary: string;
  clauseBreak: string;
  fullStop: string;
}

const zhMinutes = (count: number): string => (count < 1 ? '不到 1 分钟' : ` ${count} 分钟`);

const zh: VerdictCatalog = {
  labels: {
    restricted: '途经限行',
    unknown: '无法确定',
    closeCall: '注意时间',
    caveat: '留意标志',
    partial: '部分未核查',
    clear: '不限行',
  },
  simulatedLabel: (label) => (label ? `模拟：${label}` : '模拟结果'),
  simulation: { map: '示例地图上的模拟。', permit: '使用非真实进京证的模拟。' },
  clear: '按此时间出发，本车全程不限行',
  noneCloses: '沿途限制不影响本车通行',
  noKnownBan: '未发现违反已知规定',
  but: '，但',
  restricted: (first, others) => first + (others > 0 ? `；另违反 ${others} 项规定` : ''),
  unnamedRule: '此路线违反限行规定',
  rule: (title, zone, until, metAt) =>
    `${title}：本车${until ? ` ${until} 前` : ''}不能在${zone}行驶${metAt ? `，而路线约 ${metAt} 经过` : ''}`,
  unnamedZone: '该区域',
  unknown: (reasons) => [...reasons, '无法判断是否限行'].join('，'),
  doubts: {
    noVehicle: '尚未选择车辆',
    truck: '货车另有许多规定未收录',
    unreadableRule: '当前版本无法识别部分限行规定',
    calendar: '当天的尾号轮换或节假日安排尚未公布或未收录',
    missingZone: '地图缺少相关限行区域的范围',
  },
  caveat: (title) => title,
  unnamedCaveat: '沿途可能另有限制',
  points: (count) => `沿途有 ${count} 处适用于本车的限行点`,
  beyondMap: {
    startM: (distance) => `前 ${distance}超出地图范围，未核查`,
    endM: (distance) => `最后 ${distance}超出地图范围，未核查`,
  },
  onlyAsEstimated: '临近限行时段',
  closeCall: {
    leaveBy: (boundary, deadline, spare) => `请在 ${deadline} 前驶离${boundary}区域，预计只富余${zhMinutes(spare)}。`,
    arriveBy: (_boundary, deadline, spare) => `请在 ${deadline} 限行开始前到达，预计只富余${zhMinutes(spare)}。`,
    enterAfter: (boundary, deadline, spare) =>
      `请勿在 ${deadline} 前驶入${boundary}区域，预计解禁后${zhMinutes(spare)}到达。`,
  },
  unnamedBoundary: '限行',
  clauseBreak: '；',
  fullStop: '。',
};

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
const enMinutes = (count: number): string => (count < 1 ? 'less than a minute' : counted(count, 'minute'));

const en: VerdictCatalog = {
  labels: {
    restricted: 'Restricted',
    unknown: 'Not known',
    closeCall: 'Close call',
    caveat: 'Check the signs',
    partial: 'Partly checked',
    clear: 'Clear',
  },
  simulatedLabel: (label) => (label ? `${label} (simulation)` : 'Simulation'),
  simulation: {
    map: 'A simulation on the sample map. ',
    permit: 'A simulation with a permit that is not real. ',
  },
  clear: 'this route is clear for this car at this departure time',
  noneCloses: 'no restriction along it stops you',
  noKnownBan: 'no known rule is broken',
  but: ', but ',
  restricted: (first, others) => first + (others > 0 ? `; the route breaks ${counted(others, 'more rule')}` : ''),
  unnamedRule: 'this route breaks a rule',
  rule: (title, zone, until, metAt) =>
    `${title}: no driving ${zone}${until ? ` until ${until}` : ''}${metAt ? `, and you would be there at ${metAt}` : ''}`,
  unnamedZone: 'in its zone',
  unknown: (reasons) => `${reasons.length > 0 ? `${reasons.join(' and ')}, so ` : ''}this trip may be restricted`,
  doubts: {
    noVehicle: 'no car is chosen',
    truck: 'trucks have many further limits that are not checked',
    unreadableRule: 'this version cannot read one of the rules',
    calendar: "that date's rotation or holidays are missing or not published yet",
    missingZone: 'the map lacks a zone that the rules need',
  },
  // Only these openings lose their capital, since any other first word may be a place's name.
  caveat: (title) => title.replace(/^(The|Some|An?) /, (opening) => opening.toLowerCase()),
  unnamedCaveat: 'a further limit may apply on the way',
  points: (count) => `the route passes ${counted(count, 'restriction point')} for this car`,
  beyondMap: {
    startM: (distance) => `the first ${distance}, beyond the map, is left out`,
    endM: (distance) => `the last ${distance}, beyond the map, is left out`,
  },
  onlyAsEstimated: 'only if the estimated times hold',
  closeCall: {
    leaveBy: (boundary, deadline, spare) =>
      `Be outside ${boundary} by ${deadline}; you have ${enMinutes(spare)} to spare.`,
    arriveBy: (_boundary, deadline, spare) =>
      `Arrive before the ban starts at ${deadline}; you have ${enMinutes(spare)} to spare.`,
    enterAfter: (boundary, deadline, spare) =>
      `Stay outside ${boundary} until ${deadline}; you are due there ${enMinutes(spare)} later.`,
  },
  unnamedBoundary: 'the restricted zone',
  clauseBreak: '; ',
  fullStop: '. ',
};

export const VERDICT_CATALOGS: Record<Language, VerdictCatalog> = { zh, en };

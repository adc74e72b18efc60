import type { Language } from '@bjnav/core/rules';

const en = {
  leaving: (moment: string): string => `Leaving ${moment}, Beijing time`,
  noVehicle: 'No vehicle: add --plate to check the rules for yours',
  local: 'Beijing plate',
  nonlocal: 'Non-local plate',
  car: 'passenger car',
  truck: 'truck',
  energy: { fuel: 'fuel', electric: 'battery-only', hybrid: 'hybrid' },
  tail: 'tail',
  permit: { withinSixRing: 'inner permit (六环内)', sixRing: 'outer permit (六环外)' },
  noPermit: 'no permit',
  route: 'Route',
  banned: (distance: string): string => `${distance} banned`,
  via: 'via',
  clearFrom: (moment: string): string => `Leave at ${moment} to be clear of the ban.`,
  permitIsEnough: (permit: string): string => `With an ${permit}, this trip would break no known rule.`,
  permitIsNeeded: (permit: string): string => `This trip needs an ${permit}, and other rules would still apply.`,
  station: (name: string, drive: string): string => `Or drive to ${name} (${drive}) and take the subway.`,
  points: 'Along route 1',
  binds: 'applies to this vehicle',
  directions: 'Directions for route 1',
};

const zh: typeof en = {
  leaving: (moment) => `北京时间 ${moment} 出发`,
  noVehicle: '未指定车辆：加上 --plate 即可查询限行',
  local: '京牌',
  nonlocal: '外地牌',
  car: '客车',
  truck: '货车',
  energy: { fuel: '燃油', electric: '纯电动', hybrid: '混合动力' },
  tail: '尾号',
  permit: { withinSixRing: '六环内进京证', sixRing: '六环外进京证' },
  noPermit: '无进京证',
  route: '路线',
  banned: (distance) => `限行 ${distance}`,
  via: '途经',
  clearFrom: (moment) => `${moment} 起出发可避开限行。`,
  permitIsEnough: (permit) => `持${permit}即不违反已知规定。`,
  permitIsNeeded: (permit) => `此行程需要${permit}，且仍受其他规定限制。`,
  station: (name, drive) => `也可开到${name}（${drive}）换乘地铁。`,
  points: '路线 1 沿途',
  binds: '适用于本车',
  directions: '路线 1 导航指引',
};

export const WORDS: Record<Language, typeof en> = { en, zh };

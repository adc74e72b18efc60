// Everything that guidance says. Speech is Mandarin whatever the language of the screen.
import type { Maneuver, RestrictionPoint } from '../api';
import { spokenDistance } from '../phrases';
import type { Closure } from '../rules';
import { beijingClock } from '../time';

const MS_PER_CHARACTER = 220;
const POINT_KINDS = { camera: '摄像头', restriction: '限行点', notice: '交通提示' };

/** About how long a system voice takes to say it. */
export const speakingMs = (text: string): number => text.length * MS_PER_CHARACTER;

function spokenClock(atMs: number): string {
  const [hours, minutes] = beijingClock(atMs).split(':').map(Number);
  return `${hours}点${minutes > 0 ? `${minutes}分` : ''}`;
}

const titles = (closures: readonly Closure[]): string => [...new Set(closures.map(({ title }) => title.zh))].join('、');

export const MANDARIN = {
  start: '开始导航',
  resume: '继续导航',
  reroute: '已重新规划路线',
  detour: '原路线可能遇到限行，已重新规划',
  rejoined: '已回到路线',
  offRoute: '已偏离路线，正在重新规划',
  noRoute: {
    offRoute: '暂时无法重新规划，请返回原路线，并留意限行标志',
    ban: '暂时无法重新规划，请留意前方限行',
    driver: '暂时无法重新规划',
  },
  weakSignal: '卫星信号弱，位置为估算，请留意路牌',
  noLocation: '定位不可用，导航已暂停，请停车后开启定位',
  arrived: '已到达目的地',
  noVehicle: '未选择车辆，没有核对限行',
  unknown: '无法确定沿途是否限行，请留意标志',

  goToStart: (metres: number) => `请先前往路线起点，距离约${spokenDistance(metres)}`,
  carryOn: (road: string | null, metres: number) => `${road ? `沿${road}` : '继续'}行驶${spokenDistance(metres)}`,
  inDistance: (metres: number, action: string) => `${spokenDistance(metres)}后${action}`,
  chain: (next: readonly Maneuver[]) =>
    next.map(({ spokenShort }, i) => `，${i ? '再' : '然后'}${spokenShort}`).join(''),

  restricted: (closures: readonly Closure[]) => `注意，这条路线违反限行规定：${titles(closures)}`,
  caveat: (closures: readonly Closure[]) => `请留意标志，${titles(closures)}`,
  banArisen: ({ title }: Closure, certain: boolean) =>
    `注意，按当前进度${certain ? '将' : '可能'}违反限行规定：${title.zh}，正在查找合规路线`,
  zoneAhead: ({ zoneName }: Closure, metres: number, certain: boolean) =>
    `注意，${spokenDistance(metres)}后进入${zoneName.zh}，本车${certain ? '' : '可能'}限行`,
  lastExit: (metres: number) => `，如需避开，请在${spokenDistance(metres)}内驶离`,
  zoneNotOpenYet: ({ zoneName }: Closure, opensMs: number) =>
    `注意，前方${zoneName.zh}${spokenClock(opensMs)}才解除限行，请勿提前驶入`,
  zoneCloses: ({ zoneName }: Closure, closesMs: number) => `注意，${zoneName.zh}${spokenClock(closesMs)}起对本车限行`,
  insideZone: ({ zoneName }: Closure, exitInM: number | null) =>
    `当前位于${zoneName.zh}，本车限行${exitInM === null ? '' : `，沿路线行驶${spokenDistance(exitInM)}可驶出`}`,
  point: ({ kind, title }: RestrictionPoint, metres: number) =>
    `前方${spokenDistance(metres)}有${title.includes(POINT_KINDS[kind]) ? '' : `${POINT_KINDS[kind]}，`}${title}`,
};

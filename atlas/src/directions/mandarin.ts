import type { ManeuverType } from '@bjnav/core/api';
import type { Cue } from './cue';

const COMPASS = ['北', '东北', '东', '东南', '南', '西南', '西', '西北'];
const WAYS = { main: '进入主路', side: '进入辅路', ramp: '进入匝道', bridge: '上桥', tunnel: '进入隧道' };
const MOVES: Record<ManeuverType, string> = {
  depart: '出发',
  straight: '直行',
  'slight-left': '向左前方行驶',
  'slight-right': '向右前方行驶',
  left: '左转',
  right: '右转',
  'sharp-left': '向左后方行驶',
  'sharp-right': '向右后方行驶',
  uturn: '掉头',
  'keep-left': '靠左行驶',
  'keep-right': '靠右行驶',
  'keep-middle': '走中间岔路',
  'ramp-left': '靠左行驶',
  'ramp-right': '靠右行驶',
  'exit-left': '靠左驶出',
  'exit-right': '靠右驶出',
  roundabout: '进入环岛',
  'roundabout-exit': '驶出环岛',
  arrive: '到达目的地',
};

/** 靠左行驶 and 进入主路 run together as 靠左进入主路. */
const runOn = (move: string, rest: string): string => move.replace(/行驶$/, '') + rest;

/** The action alone, for the last prompt and for chaining. */
export function shortMandarin({ type, way, stays, exitNumber, shortOfDestination }: Cue): string {
  const move = MOVES[type];
  if (type === 'arrive') return shortOfDestination ? `${move}附近` : move;
  if (type === 'roundabout') return exitNumber ? `${move}，从第${exitNumber}个出口驶出` : move;
  if (type.startsWith('exit')) return `${move}主路`;
  return way && !(stays && way === 'side') && /^(keep|ramp)/.test(type) ? runOn(move, WAYS[way]) : move;
}

function exitAction({ type, way, leaves, exitRef, exitName }: Cue): string {
  const exit = exitRef ? exitRef.replace(/\d$/, '$&号') : exitName?.zh;
  if (exit) return MOVES[type].replace('驶出', `从${exit}出口驶出`);
  return MOVES[type] + (way === 'side' || !leaves ? '主路' : leaves.zh);
}

function entering({ type, onto, way, stays }: Cue): string {
  if (!onto) return way && !(way === 'ramp' && type.startsWith('exit')) ? WAYS[way] : '';
  const suffix = way === 'main' ? '主路' : way === 'side' ? '辅路' : '';
  const road = stays ? `继续沿${onto.zh}行驶` : `进入${onto.zh}${/[主辅][路道]/.test(onto.zh) ? '' : suffix}`;
  return way === 'bridge' || way === 'tunnel' ? `${WAYS[way]}，${road}` : road;
}

function action(cue: Cue): string {
  const { type, way, onto } = cue;
  const move = type.startsWith('exit') ? exitAction(cue) : type === 'roundabout' ? shortMandarin(cue) : MOVES[type];
  const road = entering(cue);
  if (!road) return move;
  const isBrief =
    move.startsWith('靠') && move.endsWith('行驶') && way && (!onto || way === 'bridge' || way === 'tunnel');
  return isBrief ? runOn(move, road) : `${move}，${road}`;
}

/** The whole instruction, worded so that it can follow a distance. */
export function mandarin(cue: Cue): string {
  const { type, onto, bridge, towards, side, compassPoint = 0 } = cue;
  if (type === 'depart') return `${onto ? `沿${onto.zh}` : ''}向${COMPASS[compassPoint]}出发`;
  if (type === 'arrive') return shortMandarin(cue) + (side ? `，目的地在道路${side === 'left' ? '左' : '右'}侧` : '');
  return (bridge ? `在${bridge.zh}` : '') + action(cue) + (towards ? `，往${towards.zh}方向` : '');
}

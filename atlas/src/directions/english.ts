import type { ManeuverType } from '@bjnav/core/api';
import { ordinal } from '@bjnav/core/phrases';
import type { Cue } from './cue';

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const WAYS = {
  main: 'onto the main road',
  side: 'onto the service road',
  ramp: 'onto the ramp',
  bridge: 'over the bridge',
  tunnel: 'into the tunnel',
};
const MOVES: Record<ManeuverType, string> = {
  depart: 'Head',
  straight: 'Go straight',
  'slight-left': 'Bear left',
  'slight-right': 'Bear right',
  left: 'Turn left',
  right: 'Turn right',
  'sharp-left': 'Turn sharp left',
  'sharp-right': 'Turn sharp right',
  uturn: 'Make a U-turn',
  'keep-left': 'Keep left',
  'keep-right': 'Keep right',
  'keep-middle': 'Keep to the middle',
  'ramp-left': 'Take the ramp on the left',
  'ramp-right': 'Take the ramp on the right',
  'exit-left': 'Take the exit on the left',
  'exit-right': 'Take the exit on the right',
  roundabout: 'Enter the roundabout',
  'roundabout-exit': 'Leave the roundabout',
  arrive: 'Arrive',
};

export const withArticle = (name: string): string =>
  /\d\w\w Ring|service road$|Expressway$/i.test(name) ? `the ${name}` : name;

function move({ type, exitRef, exitName, exitNumber }: Cue): string {
  if (type === 'roundabout' && exitNumber) return `At the roundabout, take the ${ordinal(exitNumber)} exit`;
  if (exitRef) return MOVES[type].replace('the exit', () => `exit ${exitRef}`);
  return exitName ? MOVES[type].replace('exit', () => `${exitName.en} exit`) : MOVES[type];
}

function entering({ type, onto, way, stays }: Cue): string {
  if (!onto) return way && !(way === 'ramp' && /^(exit|ramp)/.test(type)) ? WAYS[way] : '';
  const name = withArticle(onto.en);
  const road = `${stays ? 'to stay on' : 'onto'} ${name}`;
  if (way === 'bridge' || way === 'tunnel') return `${WAYS[way]} ${road}`;
  return !way || stays || /[主辅][路道]/.test(onto.zh) ? road : `${WAYS[way]} of ${name}`;
}

export function english(cue: Cue): string {
  const { type, onto, bridge, towards, side, shortOfDestination, compassPoint = 0 } = cue;
  if (type === 'depart') return `${MOVES.depart} ${COMPASS[compassPoint]}${onto ? ` on ${withArticle(onto.en)}` : ''}`;
  if (type === 'arrive') {
    return `${MOVES.arrive} ${shortOfDestination ? 'near' : 'at'} your destination${side ? `, on the ${side}` : ''}`;
  }
  return [move(cue), bridge && `at ${bridge.en}`, entering(cue), towards && `towards ${withArticle(towards.en)}`]
    .filter(Boolean)
    .join(' ');
}

import { type PlateFault, readPlate } from '@bjnav/core/plates';
import type { HeldPermit, VehicleTraits } from '@bjnav/core/rules';
import { addDays, beijingDate } from '@bjnav/core/time';
import { InputError, locating, quoted } from '../../inputError';
import { readPermit } from '../../route/readPermit';
import { readInstant } from '../../tables/readDate';
import { wordReader } from '../../tables/readWord';

export interface VehicleOptions {
  plate?: string;
  permit?: string[];
  energy?: string;
  truck?: boolean;
}

const PERMIT_DAYS = 7;

const PLATE_FAULTS: Record<PlateFault, string> = {
  empty: 'is empty',
  province: "must start with a province's character, such as 京 or 冀",
  authority: 'needs a letter after the province',
  length: 'needs 5 characters after its first letter, or 6 on a new-energy plate',
  letterIO: 'has an I or an O where plates use 1 and 0',
  characters: 'may hold only letters and digits after the province',
  newEnergy: 'has the length of a new-energy plate but not its form, such as 京AD12345',
};

const readEnergy = wordReader({ fuel: ['燃油'], electric: ['纯电', '纯电动'], hybrid: ['混动'] });

/** Reads `08:30` (today), `tomorrow 08:30`, or a date and time. */
export function readDeparture(typed: string | undefined, nowMs: number): number {
  const text = typed?.normalize('NFKC').trim().toLowerCase() ?? 'now';
  if (text === 'now') return nowMs;
  // A date alone would mean midnight, when almost nothing is restricted.
  if (!text.includes(':')) throw new InputError('--at needs a time of day: 08:30, or "2027-01-06 08:30".');
  const [, tomorrow, clock] = /^(?:(tomorrow|明天)|today|今天)?\s*(\d\d?:.*)$/.exec(text) ?? [];
  const dated = clock ? `${addDays(beijingDate(nowMs), tomorrow ? 1 : 0)} ${clock}` : text;
  return locating('--at', () => readInstant(dated));
}

/** A permit given without dates starts on the day of the trip. */
function heldPermit(text: string, departMs: number): HeldPermit {
  const from = beijingDate(departMs);
  return readPermit(/[:：]/.test(text) ? text : `${text}:${from}:${addDays(from, PERMIT_DAYS - 1)}`);
}

export function readVehicle(
  { plate: typed, permit = [], energy, truck }: VehicleOptions,
  departMs: number,
): VehicleTraits | null {
  if (typed === undefined) {
    if (permit.length > 0 || energy || truck) throw new InputError('--permit, --energy and --truck need --plate.');
    return null;
  }
  const { plate, fault } = readPlate(typed);
  if (!plate) throw new InputError(`The plate ${quoted(typed)} ${PLATE_FAULTS[fault]}.`);
  const stated = energy === undefined ? null : locating('--energy', () => readEnergy(energy));
  if (plate.energy && stated && plate.energy !== stated) {
    throw new InputError(`The plate says that the car is ${plate.energy}, and --energy says ${stated}.`);
  }
  return {
    nonlocal: plate.nonlocal,
    tail: plate.tail,
    energy: plate.energy ?? stated ?? 'fuel',
    // 挂 marks a trailer.
    truck: truck ?? plate.text.endsWith('挂'),
    permits: permit.map((text) => locating('--permit', () => heldPermit(text, departMs))),
  };
}

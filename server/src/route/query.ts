import { energySchema, languageSchema, type VehicleTraits } from '@bjnav/core/rules';
import { z } from 'zod';
import { instantField, optional, positionField, readWith } from '../http/queryFields';
import { readNumber } from '../tables/readNumber';
import { readPermit } from './readPermit';

const MAX_PERMITS = 200;
const MAX_SPEED_MPS = 100;
const LIKE_DEPART_AT = /^(?!departAt$).*([Dd]epart|DEPART)|^(at|time|date)$/;

const numberField = readWith(readNumber);

// Phones give -1 for a heading or a speed that they do not know.
const headingField = numberField
  .pipe(z.number().min(-1).max(360))
  .transform((value) => (value < 0 ? undefined : value));
const speedField = numberField.transform((value) => (value < 0 ? undefined : Math.min(value, MAX_SPEED_MPS)));

const permitsField = z.preprocess(
  (given) => String(given).split(',').filter(Boolean),
  z.array(readWith(readPermit)).max(MAX_PERMITS),
);

export const routeQuerySchema = z
  .looseObject({
    from: positionField,
    to: positionField,
    departAt: optional(instantField),
    heading: optional(headingField.describe('Degrees clockwise from north')),
    speed: optional(speedField.describe('Metres a second')),
    startOn: optional(z.enum(['main', 'service'])),
    lang: optional(languageSchema),
    vehicleId: optional(z.string().max(64)),
    nonlocal: optional(z.stringbool()),
    energy: optional(energySchema),
    truck: optional(z.stringbool()),
    tail: optional(numberField.pipe(z.int().min(0).max(9)).describe('0 to 9')),
    permit: optional(permitsField.describe('TYPE:FROM:TO')),
  })
  // A guess at where the car is registered, or a misspelt time taken for now, could call a restricted trip clear.
  .superRefine((query, context) => {
    const refuse = (name: string, message: string): void => context.addIssue({ code: 'custom', path: [name], message });
    for (const name of Object.keys(query)) if (LIKE_DEPART_AT.test(name)) refuse(name, 'The parameter is departAt');
    const describesVehicle = ['energy', 'truck', 'tail', 'permit'].some((name) => query[name] !== undefined);
    if (describesVehicle && query.nonlocal === undefined) refuse('nonlocal', 'Required to judge a vehicle');
  });

export function traitsIn({
  nonlocal,
  energy = 'fuel',
  truck = false,
  tail,
  permit,
}: z.infer<typeof routeQuerySchema>): VehicleTraits | null {
  if (nonlocal === undefined) return null;
  return { nonlocal, energy, truck, tail: tail ?? null, permits: permit ?? [] };
}

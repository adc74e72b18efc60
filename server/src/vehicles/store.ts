import { MAX_VEHICLES, type Vehicle, type VehicleFields } from '@bjnav/core/api';
import { isoInstant } from '../accounts/instant';
import type { ServerContext } from '../context';
import type { VehicleRow } from '../db/accountTables';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';

const toVehicle = (row: VehicleRow): Vehicle => ({
  ...row,
  nonlocal: row.nonlocal === 1,
  truck: row.truck === 1,
  createdAt: isoInstant(row.createdAt),
});

const noSuchVehicle = (): HttpError => new HttpError(404, 'no_such_vehicle', 'This account has no such vehicle.');

export async function listVehicles(db: Db, ownerId: string): Promise<Vehicle[]> {
  const rows = await db
    .selectFrom('vehicles')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(toVehicle);
}

export async function readVehicle(db: Db, ownerId: string, id: string): Promise<Vehicle> {
  const vehicle = (await listVehicles(db, ownerId)).find((owned) => owned.id === id);
  if (!vehicle) throw noSuchVehicle();
  return vehicle;
}

/** An account holds a plate once. Saving it under a second id updates the vehicle that has it, and drops that id. */
export function saveVehicle(
  { db, clock }: ServerContext,
  ownerId: string,
  id: string,
  fields: VehicleFields,
): Promise<Vehicle> {
  return db.transaction().execute(async (trx) => {
    // Locks the owner's row, so that an account's saves take turns. SQLite has no `for update`.
    await trx.updateTable('users').set({ uid: ownerId }).where('uid', '=', ownerId).execute();
    const others = (await listVehicles(trx, ownerId)).filter((vehicle) => vehicle.id !== id);
    const twin = others.find(({ plate }) => plate === fields.plate);
    if (twin) {
      await trx.deleteFrom('vehicles').where('ownerId', '=', ownerId).where('id', '=', id).execute();
    } else if (others.length >= MAX_VEHICLES) {
      throw new HttpError(409, 'too_many_vehicles', `An account holds at most ${MAX_VEHICLES} vehicles.`);
    }

    const values = { ...fields, nonlocal: Number(fields.nonlocal), truck: Number(fields.truck) };
    const row = await trx
      .insertInto('vehicles')
      .values({ ...values, ownerId, id: twin?.id ?? id, createdAt: clock.now() })
      .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet(values))
      .returningAll()
      .executeTakeFirstOrThrow();
    return toVehicle(row);
  });
}

export async function deleteVehicle(db: Db, ownerId: string, id: string): Promise<void> {
  await db
    .deleteFrom('vehicles')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(noSuchVehicle);
}

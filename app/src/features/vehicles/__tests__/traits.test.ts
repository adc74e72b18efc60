import { localDataCleared } from '@/app/actions';
import { store } from '@/app/store';
import { applicationsReceived } from '@/features/permits/permitsSlice';
import { HEBEI_CAR as car } from '@/testing/vehicles';
import { selectTraits } from '../traits';
import {
  permitRecorded,
  selectChosenVehicle,
  vehicleChosen,
  vehicleRemoved,
  vehicleReplaced,
  vehicleSaved,
} from '../vehiclesSlice';

const recorded = { type: 'withinSixRing', from: '2027-01-04', to: '2027-01-10' } as const;
const permitsOf = (id = car.id) => selectTraits(store.getState(), id)?.permits;

const approve = (validFrom: string, validTo: string, simulated = false) =>
  store.dispatch(
    applicationsReceived([
      { plate: car.plate, status: 'approved', permitType: 'sixRing', validFrom, validTo, simulated },
    ]),
  );

beforeEach(() => {
  [localDataCleared(), vehicleSaved(car), permitRecorded({ id: 'p', vehicleId: car.id, ...recorded })].forEach(
    store.dispatch,
  );
});

it('lets an official permit replace the recorded one for the same days, even with a narrower type', () => {
  approve('2027-01-05', '2027-01-11');
  expect(permitsOf()).toMatchObject([{ type: 'sixRing', from: '2027-01-05' }]);
});

it('keeps a recorded permit beside an official one for other days', () => {
  approve('2027-01-11', '2027-01-17');
  expect(permitsOf()).toMatchObject([recorded, { from: '2027-01-11' }]);
});

it('never lets a simulated permit replace a recorded one', () => {
  approve('2027-01-05', '2027-01-11', true);
  expect(permitsOf()).toMatchObject([recorded, { simulated: true }]);
});

it('keeps a recorded permit through an edit, but not through a change of plate', () => {
  store.dispatch(vehicleSaved({ ...car, energy: 'hybrid' }));
  expect(permitsOf()).toEqual([recorded]);
  store.dispatch(vehicleSaved({ ...car, plate: '津A12346' }));
  expect(permitsOf()).toEqual([]);
});

it("moves the permit and the choice to the account's copy of the same car", () => {
  const twin = { ...car, id: 'twin', ownerId: 'u1' };
  [vehicleSaved(twin), vehicleChosen(car.id), vehicleReplaced({ id: car.id, vehicle: twin })].forEach(store.dispatch);
  expect(store.getState().vehicles).toMatchObject({ items: [twin], chosenId: 'twin' });
  expect(permitsOf('twin')).toEqual([recorded]);
});

it('falls back to the remaining car when the chosen one is deleted', () => {
  const second = { ...car, id: 'second', plate: '津A12346' };
  [vehicleSaved(second), vehicleChosen(car.id), vehicleRemoved(car.id)].forEach(store.dispatch);
  expect(selectChosenVehicle(store.getState())).toEqual(second);
  expect(store.getState().vehicles.recordedPermits).toEqual([]);
});

import { expect, test } from 'vitest';
import { readPlate } from '..';
import { vehicleInputSchema } from '../../api';

test.each([
  ['京A12345', '京A12345', false, 5, null],
  [' 京a·123 4b ', '京A1234B', false, 0, null],
  ['冀Ａ－１２３４６', '冀A12346', true, 6, null],
  ['\u202a京a。12345\u202c', '京A12345', false, 5, null],
  ["京a'd\u200612345", '京AD12345', false, 5, 'electric'],
  ['京A1234警', '京A1234警', false, 4, null],
  ['京A1234学', '京A1234学', false, 4, null],
  ['粤Z123A港', '粤Z123A港', true, 0, null],
  ['京AD12345', '京AD12345', false, 5, 'electric'],
  ['京ADA1237', '京ADA1237', false, 7, 'electric'],
  ['沪AF12345', '沪AF12345', true, 5, 'hybrid'],
  ['京A12345D', '京A12345D', false, 0, 'electric'],
  ['京A12345K', '京A12345K', false, 0, 'hybrid'],
])('reads %s', (typed, text, nonlocal, tail, energy) => {
  expect(readPlate(typed).plate).toMatchObject({ text, nonlocal, tail, energy });
});

test.each([
  ['  ', 'empty'],
  ['A12345', 'province'],
  ['港A12345', 'province'],
  ['京112345', 'authority'],
  ['京A1234', 'length'],
  ['京AD123456', 'length'],
  ['京A1234O', 'letterIO'],
  ['京A12学34', 'characters'],
  ['京A123456', 'newEnergy'],
  ['京AD1234挂', 'newEnergy'],
  ['京AD1234*', 'characters'],
])('refuses %s for its %s', (typed, fault) => {
  expect(readPlate(typed).fault).toBe(fault);
});

const blue = { plate: '京a 12345', plateType: 'smallBlue', energy: 'fuel', nonlocal: false, truck: false };
const faultsOf = (changes: object) =>
  vehicleInputSchema.safeParse({ ...blue, ...changes }).error?.issues.map(({ message }) => message);

test('a vehicle may not claim an exemption that its plate denies', () => {
  expect(faultsOf({ plate: '冀A12345' })).toEqual(['nonlocal.otherProvince']);
  expect(faultsOf({ plate: '京AF12345', plateType: 'newEnergyGreen', energy: 'electric' })).toEqual([
    'energy.plateSaysHybrid',
  ]);
  expect(faultsOf({ plate: '京A1234挂' })).toEqual(['truck.trailer']);
  expect(faultsOf({ plateType: 'newEnergyGreen' })).toEqual(['plateType.cannotBeGreen']);
});

test('a blue-plate electric car is accepted, with its plate cleaned', () => {
  expect(vehicleInputSchema.parse({ ...blue, energy: 'electric' })).toMatchObject({
    plate: '京A12345',
    energy: 'electric',
  });
});

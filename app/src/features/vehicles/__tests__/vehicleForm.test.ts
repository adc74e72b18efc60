import { joinPlate, NEW_VEHICLE, vehicleFormSchema, withPlate } from '../vehicleForm';

const typed = (text: string, start = NEW_VEHICLE) =>
  [...text].reduce((fields, key) => withPlate(fields, joinPlate(fields.plate[0], fields.plate.slice(1) + key)), start);

it.each([
  ['a12345', { plate: '京A12345', nonlocal: false, plateType: 'smallBlue', energy: 'fuel' }],
  [' 冀ａ·１２３４６', { plate: '冀A12346', nonlocal: true }],
  ['京ad12345', { plate: '京AD12345', plateType: 'newEnergyGreen', energy: 'electric' }],
  ['津B F12345', { nonlocal: true, plateType: 'newEnergyGreen', energy: 'hybrid' }],
])('typing "%s" fills in a form that saves', (text, saved) => {
  expect(vehicleFormSchema([]).parse(typed(text))).toMatchObject(saved);
});

it('keeps a choice that the plate leaves open', () => {
  expect(typed('A12345', { ...NEW_VEHICLE, plateType: 'yellow', energy: 'hybrid' })).toMatchObject({
    plateType: 'yellow',
    energy: 'hybrid',
  });
});

it('does not leave a car electric when a slip made its plate green for a moment', () => {
  expect(withPlate(typed('AD12345'), '京AD1234')).toMatchObject({ plateType: 'smallBlue', energy: 'fuel' });
});

it('refuses a plate that is already in the list, however it is typed', () => {
  expect(vehicleFormSchema(['京A12345']).safeParse(typed('a-12345')).error?.issues).toMatchObject([
    { message: 'plate.taken' },
  ]);
});

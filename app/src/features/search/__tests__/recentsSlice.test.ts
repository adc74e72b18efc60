import { destinationUsed, recentsReducer } from '../recentsSlice';

const namesAfter = (names: string[]) =>
  names
    .map((name) => destinationUsed({ id: name, name, address: '', lat: 40, lng: 116 }))
    .reduce(recentsReducer, { places: [] })
    .places.map(({ name }) => name);

test('a place used again moves to the top', () => {
  expect(namesAfter(['北大', '西单', '北大'])).toEqual(['北大', '西单']);
});

test('keeps the latest 20', () => {
  const names = Array.from({ length: 25 }, (_, index) => `place ${index}`);
  expect(namesAfter(names)).toEqual(names.slice(5).reverse());
});

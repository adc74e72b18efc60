import { tellingRoads } from '../tellingRoads';

const named = (...vias: string[][]) => tellingRoads(vias.map((via) => ({ via })));

test('names each option by the road that sets it apart', () => {
  expect(named(['五环', '京密路'], ['五环', '立汤路'], [])).toEqual([['京密路'], ['立汤路'], []]);
});

test('gives options on the same main roads different names', () => {
  expect(named(['五环', '京通快速路'], ['五环', '京通快速路'])).toEqual([['五环'], ['京通快速路']]);
  expect(named(['京密路', '三环'], ['四环', '三环'], ['四环'])).toEqual([['京密路'], ['三环'], ['四环']]);
});

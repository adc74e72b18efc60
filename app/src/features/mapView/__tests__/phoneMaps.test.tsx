// The libraries' native views are stand-ins here, so these tests show only what we ask of them.
import { CENTRAL_BEIJING, distanceM, moveBy, turnAngle } from '@bjnav/core/geo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { CanvasProps } from '../canvas';
import { NativeLibreMap } from '../mapLibre/NativeLibreMap';
import { fromCamera } from '../platformMap/camera';
import { PlatformMap } from '../platformMap/PlatformMap';
import type { MapScene } from '../scene';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', UrlTile: 'UrlTile', Marker: 'Marker' }));
jest.mock('@maplibre/maplibre-react-native', () =>
  Object.fromEntries(['Map', 'Camera', 'Images', 'GeoJSONSource', 'Layer'].map((name) => [name, name])),
);
jest.mock('@/hooks/useReducedMotion', () => ({ useReducedMotion: () => false }));
jest.useFakeTimers();

const URL = 'jar:file:/data/app/base.apk!/assets/tile-bundle/{z}/{x}/{y}.webp';
const size = { width: 390, height: 844 };
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const handlers = { onPan: jest.fn(), onTap: jest.fn(), onRest: jest.fn(), onLongPress: jest.fn() };
const native = { setCamera: jest.fn(), easeTo: jest.fn() };
const withNative = { createNodeMock: () => native };

const canvas = (scene: Partial<MapScene>): CanvasProps => ({
  ...handlers,
  size,
  viewport: { center: CENTRAL_BEIJING, zoom: 16, heading: 0 },
  tiles: [
    { url: URL, minZoom: 7, maxZoom: 14 },
    { url: URL, minZoom: 15, maxZoom: 16 },
  ],
  scene: { lines: [], zones: [], markers: [], car: null, camera: { mode: 'free' }, insets, ...scene },
});

function driving(northM: number, heading: number) {
  const center = moveBy(CENTRAL_BEIJING, 0, northM);
  return canvas({
    car: { ...center, heading, estimated: false },
    camera: { mode: 'follow', center, zoom: 16, heading },
  });
}

const views = (type: string) => screen.root.findAll((node) => node.type === type);
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.clearAllMocks());

describe('react-native-maps', () => {
  const shown = () => fromCamera(native.setCamera.mock.lastCall[0], size);

  test("the coarse tiles replace the provider's map, and both layers stretch past their last zoom", () => {
    render(<PlatformMap {...canvas({})} />);
    expect(views('UrlTile').map(({ props }) => props)).toMatchObject([
      { urlTemplate: URL, tileSize: 512, maximumNativeZ: 14, shouldReplaceMapContent: true },
      { urlTemplate: URL, tileSize: 512, maximumNativeZ: 16, shouldReplaceMapContent: false },
    ]);
  });

  test('halfway between two fixes, the car and the camera are halfway, turning the short way', () => {
    render(<PlatformMap {...driving(0, 340)} />, withNative);
    fireEvent(views('MapView')[0], 'mapReady');
    wait(1000);
    screen.rerender(<PlatformMap {...driving(20, 20)} />);
    wait(500);
    const { latitude: lat, longitude: lng } = views('Marker')[0].props.coordinate;
    expect(distanceM(CENTRAL_BEIJING, { lat, lng })).toBeCloseTo(10, 0);
    expect(turnAngle(0, shown().heading)).toBeCloseTo(0, 0);
    expect(shown().zoom).toBeCloseTo(16);
  });

  test('a view keeps clear of a growing panel until the driver pans, and comes back when asked for again', () => {
    const showing = (key: string, bottom: number) => (
      <PlatformMap
        {...canvas({
          camera: { mode: 'center', key, center: CENTRAL_BEIJING, zoom: 12 },
          insets: { ...insets, bottom },
        })}
      />
    );
    function moves(key: string, bottom: number) {
      native.setCamera.mockClear();
      screen.rerender(showing(key, bottom));
      wait(1000);
      return native.setCamera.mock.calls.length > 0;
    }
    render(showing('first', 0), withNative);
    fireEvent(views('MapView')[0], 'mapReady');
    expect(moves('first', 200)).toBe(true);
    expect(shown().center.lat).toBeLessThan(CENTRAL_BEIJING.lat);
    fireEvent(views('MapView')[0], 'panDrag');
    expect(moves('first', 300)).toBe(false);
    expect(moves('second', 300)).toBe(true);
  });
});

describe('MapLibre Native', () => {
  test('tiles are read from the assets', () => {
    render(<NativeLibreMap {...canvas({})} />);
    const tiles = ['asset://tile-bundle/{z}/{x}/{y}.webp'];
    expect(Object.values(JSON.parse(views('Map')[0].props.mapStyle).sources)).toMatchObject([
      { tiles, maxzoom: 14 },
      { tiles, minzoom: 15 },
    ]);
  });

  test('a new style gets a new map, whose layers are in order', () => {
    render(<NativeLibreMap {...canvas({})} />);
    const [first] = views('Map');
    screen.rerender(<NativeLibreMap {...canvas({})} />);
    expect(views('Map')[0] === first).toBe(true);
    screen.rerender(<NativeLibreMap {...canvas({})} tiles={[]} />);
    expect(views('Map')[0] === first).toBe(false);
  });

  test('following takes as long as the fixes are apart, and only a hand counts as panning', () => {
    render(<NativeLibreMap {...driving(0, 0)} />, withNative);
    fireEvent(views('Map')[0], 'didFinishLoadingStyle');
    wait(1000);
    screen.rerender(<NativeLibreMap {...driving(20, 30)} />);
    expect(native.easeTo.mock.lastCall[0]).toMatchObject({ duration: 1000, easing: 'linear', bearing: 30 });

    for (const animated of [true, false]) {
      fireEvent(views('Map')[0], 'regionWillChange', { nativeEvent: { userInteraction: true, animated } });
      expect(handlers.onPan).toHaveBeenCalledTimes(animated ? 0 : 1);
    }
  });
});

import assert from 'node:assert/strict';
import { runExpo } from '../build/expo';
import { filesIn, readText } from './files';

/** Text that only one map library has. */
const SIGNS = {
  'react-native-maps': 'RNMapsMapView',
  'MapLibre Native': 'MLRNMapView',
  'maplibre-gl': 'maplibregl-canvas',
};
const EXPECTED = { ios: ['react-native-maps'], android: ['react-native-maps', 'MapLibre Native'] };

/** Bundling finds the imports that only a browser accepts. */
export async function checkBundles(scratch: string): Promise<void> {
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    scratch,
  ]);
  for (const [platform, libraries] of Object.entries(EXPECTED)) {
    const code = filesIn(scratch, `_expo/static/js/${platform}`)
      .map((file) => readText(scratch, file))
      .join();
    const found = Object.entries(SIGNS).flatMap(([library, sign]) => (code.includes(sign) ? library : []));
    assert.deepEqual(found, libraries);
  }
}

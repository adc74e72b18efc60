import type { TileBundle } from '@bjnav/core/tiles';
import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';

const bundle: TileBundle | undefined = Constants.expoConfig?.extra?.tileBundle;

/** The tiles inside the app. A development build may have none. */
export const tileBundle: (TileBundle & { folderUrl: string }) | undefined = bundle && {
  ...bundle,
  folderUrl: requireNativeModule<{ folderUrl: string }>('TileFolder').folderUrl,
};

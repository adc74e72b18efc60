import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import type { CanvasProps } from '../canvas';
import { toCamera } from './camera';

export function PlatformMap({ viewport, size }: CanvasProps): ReactElement {
  return <MapView style={StyleSheet.absoluteFill} mapType="none" initialCamera={toCamera(viewport, size)} />;
}

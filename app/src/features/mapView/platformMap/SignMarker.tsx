import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { sizes } from '@/theme';
import { RoadSign, SIGN_PLACES, SIGN_WIDTH } from '../RoadSign';
import type { SceneSign } from '../scene';
import { toCoordinate } from './camera';
import { MIDDLE } from './PictureMarker';

/** Apple's map takes no anchor, so the sign sits in one quarter of a clear box that is centred on the junction. */
export function SignMarker({ sign }: { sign: SceneSign }): ReactElement {
  return (
    <Marker coordinate={toCoordinate(sign)} anchor={MIDDLE}>
      <View collapsable={false} style={[styles.box, styles[sign.side]]}>
        <RoadSign sign={sign} />
      </View>
    </Marker>
  );
}

const [across, down] = SIGN_PLACES.right.offset;
const HALF = { width: SIGN_WIDTH + across, height: sizes.mainAction };

const styles = StyleSheet.create({
  box: {
    width: 2 * HALF.width,
    height: 2 * HALF.height,
    justifyContent: 'flex-end',
    paddingBottom: HALF.height - down,
  },
  left: { alignItems: 'flex-end', paddingRight: HALF.width + across },
  right: { alignItems: 'flex-start', paddingLeft: HALF.width + across },
});

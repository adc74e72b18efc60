import type { LatLng } from '@bjnav/core/geo';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapOverlay } from '@/components/MapOverlay';
import { RouteMap } from '@/features/route/RouteMap';
import { RouteSheet } from '@/features/route/RouteSheet';
import { TripCard } from '@/features/route/TripCard';
import { useRouteChoice } from '@/features/route/useRouteChoice';
import { PinSheet } from '@/features/search/PinSheet';
import { useChooseEnd } from '@/hooks/useChooseEnd';
import { useHeight } from '@/hooks/useHeight';
import { useLocation } from '@/hooks/useLocation';
import { useRoutePlan } from '@/hooks/useRoutePlan';
import { useShortScreen } from '@/hooks/useShortScreen';
import { spacing } from '@/theme';

export function RouteScreen(): ReactElement {
  const location = useLocation();
  // An approximate position can be on the wrong side of a ring, so it does not start a trip.
  const precise = location.access === 'granted';
  const locatable = precise || !location.ready;
  const plan = useRoutePlan(precise ? location.fix : null);
  const choice = useRouteChoice(plan);
  const chooseEnd = useChooseEnd();
  const [pin, setPin] = useState<LatLng | null>(null);

  const [screenHeight, measureScreen] = useHeight();
  const [cardHeight, measureCard] = useHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const statusBarHeight = useSafeAreaInsets().top;
  const keptInView = useShortScreen() ? statusBarHeight : cardHeight;

  return (
    <View role="main" onLayout={measureScreen} style={styles.screen}>
      <RouteMap
        plan={plan}
        choice={choice}
        insets={{ top: cardHeight, right: 0, bottom: sheetHeight, left: 0 }}
        pin={pin}
        onLongPress={setPin}
      />
      <MapOverlay onLayout={measureCard}>
        <TripCard plan={plan} locatable={locatable} />
      </MapOverlay>
      <RouteSheet
        plan={plan}
        choice={choice}
        location={location}
        locatable={locatable}
        room={screenHeight - cardHeight}
        openHeight={screenHeight - keptInView - spacing.sm}
        onRestingHeight={setSheetHeight}
      />
      {pin && <PinSheet at={pin} onChoose={chooseEnd} onClose={() => setPin(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });

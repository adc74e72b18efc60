import type { LatLng } from '@bjnav/core/geo';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/app/hooks';
import { MapOverlay } from '@/components/MapOverlay';
import { Chip, Note, RoundButton } from '@/components/ui';
import { LayersButton } from '@/features/home/LayersButton';
import { NoticeBanner } from '@/features/home/NoticeBanner';
import { SearchCard } from '@/features/home/SearchCard';
import { strings } from '@/features/home/strings';
import { SyncNote } from '@/features/home/SyncNote';
import { TodayPill } from '@/features/home/TodayPill';
import { useHomeCamera } from '@/features/home/useHomeCamera';
import { useHomeScene } from '@/features/home/useHomeScene';
import { SceneView } from '@/features/mapView/SceneView';
import { PointSheet } from '@/features/points/PointSheet';
import { planBegun } from '@/features/route/routeSlice';
import { PinSheet } from '@/features/search/PinSheet';
import { type ChooseEnd, useChooseEnd } from '@/hooks/useChooseEnd';
import { useChosenCar } from '@/hooks/useChosenCar';
import { useHeight } from '@/hooks/useHeight';
import { useLocation } from '@/hooks/useLocation';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';

export function MapScreen(): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const chooseEnd = useChooseEnd();
  const { car, traits } = useChosenCar();
  const { access, ready, fix, enable } = useLocation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [pin, setPin] = useState<LatLng | null>(null);
  const [overlayHeight, measureOverlay] = useHeight();
  const { points, notices, ...drawn } = useHomeScene(traits, selectedId, pin);
  const { camera, offMap, locate, release } = useHomeCamera(fix);
  const selected = selectedId && points.find(({ id }) => id === selectedId);

  const search = (): void => {
    dispatch(planBegun());
    navigation.navigate('Search', { field: 'end' });
  };
  const planFromPin: ChooseEnd = (field, place) => {
    dispatch(planBegun());
    chooseEnd(field, place);
    navigation.navigate('Route');
  };
  const showMe = (): void => {
    locate();
    if (access !== 'granted') enable();
  };

  return (
    <View role="main" style={styles.screen}>
      <SceneView
        scene={{
          ...drawn,
          camera,
          car: fix && { lat: fix.lat, lng: fix.lng, heading: null, estimated: access === 'approximate' },
          insets: { top: overlayHeight, right: 0, bottom: 0, left: 0 },
        }}
        onMarkerPress={setSelectedId}
        onLongPress={setPin}
        onPan={release}
      />
      <MapOverlay onLayout={measureOverlay}>
        <SearchCard car={car} onSearch={search} />
        <TodayPill vehicleId={car?.id} />
        {notices.length > 0 && <NoticeBanner notices={notices} onOpen={setSelectedId} />}
        <SyncNote />
        {offMap && <Note tone="info" text={t.offMap} onDismiss={release} />}
      </MapOverlay>
      <View style={styles.controls}>
        <LayersButton />
        {ready && access !== 'granted' ? (
          <Chip testID="enable-location" floats icon="locate" label={t.enableLocation} onPress={showMe} />
        ) : (
          <RoundButton testID="map-locate" icon="locate" label={t.locate} onPress={showMe} />
        )}
      </View>
      {!!selected && <PointSheet point={selected} visible={focused} onClose={() => setSelectedId(null)} />}
      {pin && <PinSheet at={pin} onChoose={planFromPin} onClose={() => setPin(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xxl,
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});

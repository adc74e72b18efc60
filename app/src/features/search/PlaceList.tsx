import type { PlaceResult } from '@bjnav/core/api';
import { distanceM, type LatLng } from '@bjnav/core/geo';
import { formatDistance } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/i18n';
import { PlaceRow } from './PlaceRow';

export interface PlacePicking {
  here: LatLng | null;
  onChoose: (place: PlaceResult) => void;
}

const LOOKS = {
  result: { icon: 'location', tone: 'info', testID: 'search-result' },
  recent: { icon: 'time-outline', tone: 'neutral', testID: 'search-recent' },
} as const;

interface PlaceListProps extends PlacePicking {
  kind: keyof typeof LOOKS;
  places: readonly PlaceResult[];
}

export function PlaceList({ kind, places, here, onChoose }: PlaceListProps): ReactElement {
  const lang = useLanguage();
  return (
    <View>
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          {...LOOKS[kind]}
          name={place.name}
          address={place.address}
          distance={here ? formatDistance(distanceM(here, place), lang) : undefined}
          onPress={() => onChoose(place)}
        />
      ))}
    </View>
  );
}

import type { PlaceResult } from '@bjnav/core/api';
import { distanceM, type LatLng } from '@bjnav/core/geo';
import { formatDistance } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/i18n';
import { placeIcon } from './placeIcon';
import { PlaceRow } from './PlaceRow';

export interface PlacePicking {
  here: LatLng | null;
  onChoose: (place: PlaceResult) => void;
}

const LOOKS = {
  result: { tone: 'info', testID: 'search-result' },
  recent: { tone: 'neutral', testID: 'search-recent' },
} as const;

interface PlaceListProps extends PlacePicking {
  kind: keyof typeof LOOKS;
  places: readonly PlaceResult[];
  query?: string;
}

export function PlaceList({ kind, places, query, here, onChoose }: PlaceListProps): ReactElement {
  const lang = useLanguage();
  return (
    <View>
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          {...LOOKS[kind]}
          icon={kind === 'recent' ? 'time-outline' : placeIcon(place)}
          name={place.name}
          query={query}
          address={place.address}
          distance={here ? formatDistance(distanceM(here, place), lang) : undefined}
          onPress={() => onChoose(place)}
        />
      ))}
    </View>
  );
}

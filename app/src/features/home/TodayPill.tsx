import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TONE_ICONS } from '@/components/ui';
import { useRulebook } from '@/hooks/useRulebook';
import { useToday } from '@/hooks/useToday';
import { useStrings } from '@/i18n';
import { MapBanner } from './MapBanner';
import { strings } from './strings';

const testID = 'today-pill';

export function TodayPill({ vehicleId }: { vehicleId: string | undefined }): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  const { loading, retry } = useRulebook();
  const headline = useToday(vehicleId)?.headline;

  if (!vehicleId) {
    return (
      <MapBanner
        testID={testID}
        tone="info"
        icon="add-circle"
        text={t.addVehicle}
        onPress={() => navigation.navigate('VehicleForm')}
      />
    );
  }
  if (!headline) {
    return (
      <MapBanner
        testID={testID}
        tone={loading ? 'neutral' : 'caution'}
        icon="refresh"
        text={loading ? t.loadingRules : t.noRules}
        onPress={retry}
      />
    );
  }
  return (
    <MapBanner
      testID={testID}
      tone={headline.tone}
      icon={TONE_ICONS[headline.tone]}
      text={headline.text}
      onPress={() => navigation.navigate('Tabs', { screen: 'Vehicles' })}
    />
  );
}

import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { QuestionSheet } from '@/components/ui';
import { strings } from '@/features/trip/strings';
import { TripView } from '@/features/trip/TripView';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useTrip } from '@/hooks/useTrip';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function NavigationScreen({ navigation }: ScreenProps<'Navigation'>): ReactElement {
  const t = useStrings(strings);
  const { trip, underWay, actions } = useTrip();
  const [leaving, setLeaving] = useState(false);
  useScreenAwake(underWay);
  // End acts on one tap. Back asks first, since a pan from the screen's edge is Android's back gesture.
  usePreventRemove(underWay, () => setLeaving(true));
  useEffect(() => {
    if (!underWay) navigation.popTo('Tabs', { screen: 'Map' });
  }, [underWay, navigation]);

  return (
    <>
      <StatusBar style="light" />
      {trip && <TripView trip={trip} actions={actions} />}
      <QuestionSheet
        danger
        visible={leaving && underWay}
        title={t.leaveTitle}
        confirmLabel={t.end}
        cancelLabel={t.keepDriving}
        onConfirm={actions.end}
        onCancel={() => setLeaving(false)}
      />
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useVoiceStatus } from '@/hooks/useVoiceStatus';
import { useLanguage, useStrings } from '@/i18n';
import { corners, floating, sizes, spacing } from '@/theme';
import { type Notice, noticesOf } from './notices';
import { strings } from './strings';
import type { ActiveTrip } from './tripSlice';

/** More would hide the road. */
const MOST_SHOWN = 2;

function useNotices(trip: ActiveTrip): Notice[] {
  const t = useStrings(strings);
  const { access, ready, enable } = useLocation();
  const { note } = useVoiceStatus();
  const notices = noticesOf(trip, useLanguage());
  if (trip.pace === null && ready && access !== 'granted') {
    const action = { label: t.enableLocation, onPress: enable };
    return [{ id: 'location', tone: 'restricted', icon: 'locate', text: t.noLocation[access], action }];
  }
  return note ? [...notices, { id: 'voice', tone: 'info', icon: 'volume-low', text: note, standing: true }] : notices;
}

export function TripNotices({ trip }: { trip: ActiveTrip }): ReactElement {
  const [dismissed, setDismissed] = useState<readonly string[]>([]);
  const notices = useNotices(trip).filter(({ id }) => !dismissed.includes(id));
  const cramped = useShortScreen();
  const passing = notices.filter(({ standing }) => !standing);
  const shown = passing.length > 0 ? passing.slice(0, cramped ? 1 : MOST_SHOWN) : notices.slice(0, 1);
  return (
    <View style={[styles.stack, cramped && styles.besideControls]}>
      {shown.map(({ id, standing, ...note }) => (
        <View key={id} style={styles.lifted}>
          <Note
            {...note}
            testID={`trip-notice-${id}`}
            onDismiss={standing ? () => setDismissed([...dismissed, id]) : undefined}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  besideControls: { marginRight: sizes.mainAction + spacing.xs },
  lifted: { ...floating, borderRadius: corners.surface },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, Heading, QuestionSheet } from '@/components/ui';
import { useStrings } from '@/i18n';
import { PlaceList, type PlacePicking } from './PlaceList';
import { recentsCleared, selectRecents } from './recentsSlice';
import { strings } from './strings';

export function Recents({ ifNone, ...picking }: PlacePicking & { ifNone: ReactElement | null }): ReactElement | null {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const recents = useAppSelector(selectRecents);
  const [asking, setAsking] = useState(false);
  if (recents.length === 0) return ifNone;
  return (
    <View>
      <View style={styles.header}>
        <Heading variant="detail" medium color="soft" style={styles.title}>
          {t.recents}
        </Heading>
        <Button kind="link" label={t.clearRecents} onPress={() => setAsking(true)} />
      </View>
      <PlaceList {...picking} kind="recent" places={recents.map((recent) => ({ ...recent, id: recent.placeId }))} />
      <QuestionSheet
        danger
        visible={asking}
        title={t.clearRecentsTitle}
        confirmLabel={t.clearRecents}
        onConfirm={() => dispatch(recentsCleared())}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' }, title: { flex: 1 } });

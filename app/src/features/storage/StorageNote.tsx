import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Note } from '@/components/ui';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { selectStorageTrouble, storageTroubleDismissed } from './storageSlice';
import { strings } from './strings';

export function StorageNote(): ReactElement | null {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectStorageTrouble);
  if (!trouble) return null;
  return (
    <View style={styles.frame}>
      <Note
        testID="storage-note"
        tone="caution"
        text={t[trouble]}
        onDismiss={() => dispatch(storageTroubleDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.sm } });

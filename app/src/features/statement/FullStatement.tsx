import { STATEMENT } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';

/** A paragraph for each sentence, since each makes a point of its own. */
export function FullStatement({ testID }: { testID: string }): ReactElement {
  const sentences = useStrings(STATEMENT.full).match(/[^.。]+[.。]?\s*/g) ?? [];
  return (
    <View testID={testID} style={styles.paragraphs}>
      {sentences.map((sentence, index) => (
        <Text key={sentence} medium={index === 0}>
          {sentence}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.md } });

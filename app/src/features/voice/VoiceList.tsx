import { type ReactElement, useCallback, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppDispatch } from '@/app/hooks';
import { Surface, Text } from '@/components/ui';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { useVoicePreview } from '@/hooks/useVoicePreview';
import { useStrings } from '@/i18n';
import { makeStyles, sizes, spacing, strokes } from '@/theme';
import { type ChineseVoice, voiceInUse } from './chineseVoices';
import { strings } from './strings';
import { VoiceRow } from './VoiceRow';

/** A longer list scrolls inside its card, so that the rest of the page stays in reach. */
const SHORT_LIST = 6;

export function VoiceList({ voices, inUse }: { voices: ChineseVoice[]; inUse: ChineseVoice | null }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const { previewing, failed, toggle } = useVoicePreview();
  const select = useCallback((voiceId: string) => dispatch(settingsChanged({ voiceId })), [dispatch]);
  // The rows in view are drawn at once, and the others without holding up a tap.
  const drawn = useDeferredValue(voices.length, Math.min(voices.length, SHORT_LIST));
  const defaultId = voiceInUse(voices, null)?.id;

  const rows = (
    <View role="radiogroup" aria-label={t.title}>
      {voices.slice(0, drawn).map((voice) => (
        <VoiceRow
          key={voice.id}
          voice={voice}
          isDefault={voice.id === defaultId}
          selected={voice === inUse}
          playing={voice.id === previewing}
          failed={voice.id === failed}
          onSelect={select}
          onPreview={toggle}
        />
      ))}
    </View>
  );

  if (voices.length <= SHORT_LIST) return <Surface padded={false}>{rows}</Surface>;
  return (
    <Surface padded={false}>
      <ScrollView nestedScrollEnabled persistentScrollbar style={styles.window}>
        {rows}
      </ScrollView>
      <View style={styles.count}>
        <Text variant="fine" color="soft">
          {t.count(voices.length)}
          {inUse && ` · ${t.chosen(inUse.name)}`}
        </Text>
      </View>
    </Surface>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { maxHeight: sizes.listWindow },
  count: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: strokes.thin,
    borderColor: colors.border,
  },
}));

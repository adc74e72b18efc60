import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Note, Placeholder, Rows, Text, ToggleRow } from '@/components/ui';
import { selectSettings, settingsChanged } from '@/features/settings/settingsSlice';
import { useVoiceStatus } from '@/hooks/useVoiceStatus';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import { VoiceList } from './VoiceList';

export function VoiceSettings(): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const { voiceOff } = useAppSelector(selectSettings);
  const { voices, inUse, note, recheck } = useVoiceStatus();

  return (
    <>
      <Rows>
        <ToggleRow
          testID="voice-off"
          icon="volume-mute"
          title={t.off}
          subtitle={t.offHint}
          value={voiceOff}
          onChange={(off) => dispatch(settingsChanged({ voiceOff: off }))}
        />
      </Rows>
      {note !== null &&
        (inUse ? (
          <Note testID="voice-note" tone="caution" text={note} />
        ) : (
          <Note
            testID="voice-note"
            tone="caution"
            title={note}
            text={Platform.select(t.install)}
            action={{ label: t.recheck, onPress: recheck }}
          />
        ))}
      {!voices && <Placeholder count={2} />}
      {!!voices?.length && <VoiceList voices={voices} inUse={inUse} />}
      <Text variant="fine" color="soft">
        {t.dependsOnDevice}
      </Text>
    </>
  );
}

import { memo, type ReactElement } from 'react';
import { ChoiceRow, RoundButton } from '@/components/ui';
import { useStrings } from '@/i18n';
import type { ChineseVoice } from './chineseVoices';
import { strings } from './strings';

interface VoiceRowProps {
  voice: ChineseVoice;
  isDefault: boolean;
  selected: boolean;
  playing: boolean;
  failed: boolean;
  onSelect: (voiceId: string) => void;
  onPreview: (voiceId: string) => void;
}

/** Memoised, so that a tap redraws two rows and not 400. */
export const VoiceRow = memo(function VoiceRow({
  voice,
  isDefault,
  selected,
  playing,
  failed,
  onSelect,
  onPreview,
}: VoiceRowProps): ReactElement {
  const t = useStrings(strings);
  const { id, name, variety, quality, needsNetwork } = voice;
  const facts = [
    t.variety[variety],
    quality && t.quality[quality],
    needsNetwork && t.needsNetwork,
    isDefault && t.systemDefault,
  ];
  return (
    <ChoiceRow
      testID="voice-row"
      title={name}
      subtitle={failed && !playing ? t.didNotPlay : facts.filter(Boolean).join(' · ')}
      selected={selected}
      onPress={() => onSelect(id)}
      trailing={
        <RoundButton
          testID="voice-preview"
          kind="tinted"
          icon={playing ? 'stop' : 'play'}
          label={playing ? t.stopPreview(name) : t.preview(name)}
          selected={playing}
          busy={playing}
          onPress={() => onPreview(id)}
        />
      }
    />
  );
});

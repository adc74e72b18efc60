import type { ReactElement } from 'react';
import { Section, TabPage } from '@/components/ui';
import { GeneralSettings } from '@/features/settings/GeneralSettings';
import { NotificationSettings } from '@/features/settings/NotificationSettings';
import { strings } from '@/features/settings/strings';
import { StatementSection } from '@/features/statement/StatementSection';
import { strings as voiceStrings } from '@/features/voice/strings';
import { VoiceSettings } from '@/features/voice/VoiceSettings';
import { useStrings } from '@/i18n';

export function SettingsScreen(): ReactElement {
  const t = useStrings(strings);
  const voice = useStrings(voiceStrings);
  return (
    <TabPage testID="settings" title={t.title} subtitle={t.subtitle}>
      <Section title={voice.title}>
        <VoiceSettings />
      </Section>
      <NotificationSettings />
      <GeneralSettings />
      <StatementSection />
    </TabPage>
  );
}

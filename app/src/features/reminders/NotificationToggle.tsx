import type { ReactElement } from 'react';
import { type IconName, Row, ToggleRow } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { commonStrings, useStrings } from '@/i18n';
import { strings } from './strings';

interface NotificationToggleProps {
  title: string;
  subtitle: string;
  icon: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** A switch for something that notifies. It never shows as on while the system would keep the notification back. */
export function NotificationToggle({ value, onChange, ...row }: NotificationToggleProps): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const { state, request, openSettings } = useNotificationPermission();
  if (state === 'denied') {
    return (
      <Row
        {...row}
        icon="notifications-off"
        tone="caution"
        subtitle={`${t.permissionNeeded}\n${common.openSettings}`}
        onPress={openSettings}
      />
    );
  }
  const change = (on: boolean): void => {
    onChange(on);
    if (on) void request();
  };
  return <ToggleRow {...row} value={value && state === 'granted'} onChange={change} />;
}

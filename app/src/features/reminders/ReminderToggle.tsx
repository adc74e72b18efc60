import { beijingDate } from '@bjnav/core/time';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { ToggleRow } from '@/components/ui';
import { reminderSwitched } from '@/features/permits/permitsSlice';
import { dayAndClock } from '@/features/permits/permitWords';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/i18n';
import { NotificationToggle } from './NotificationToggle';
import { selectReminders } from './reminders';
import { strings } from './strings';

/** The reminder of a recorded permit or an application. It draws nothing until the last valid day is known. */
export function ReminderToggle({ permitId: id }: { permitId: string }): ReactElement | null {
  const lang = useLanguage();
  const t = strings[lang];
  const dispatch = useAppDispatch();
  const now = useNow();
  const { needsOpenApp } = useNotificationPermission();
  const reminder = useAppSelector(selectReminders).find((candidate) => candidate.id === id);
  if (!reminder) return null;

  const row = {
    testID: 'reminder-toggle',
    icon: 'alarm',
    title: t.toggle,
    onChange: (enabled: boolean) => dispatch(reminderSwitched({ id, enabled })),
  } as const;
  if (reminder.validTo < beijingDate(now)) return <ToggleRow {...row} subtitle={t.expired} value={false} disabled />;

  const ahead = needsOpenApp ? t.atIfOpen : t.at;
  const describe = reminder.atMs > now ? ahead : t.missed;
  return <NotificationToggle {...row} subtitle={describe(dayAndClock(reminder.atMs, lang))} value={reminder.enabled} />;
}

import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { NotificationToggle } from '@/features/reminders/NotificationToggle';
import { useStrings } from '@/i18n';
import { resultsSwitched } from './permitsSlice';
import { strings } from './strings';

export function ResultsToggle(): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const on = useAppSelector(({ permits }) => permits.resultsOn);
  return (
    <NotificationToggle
      testID="results-toggle"
      icon="mail-unread"
      title={t.results}
      subtitle={t.resultsHint}
      value={on}
      onChange={(value) => dispatch(resultsSwitched(value))}
    />
  );
}

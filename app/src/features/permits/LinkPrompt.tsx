import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Note } from '@/components/ui';
import { useStrings } from '@/i18n';
import { useStackNavigation } from '@/navigation/routes';
import { linkStrings } from './linkStrings';
import { selectLink } from './permitsSlice';

/** Says why permit actions are off, and leads to what turns them on. */
export function LinkPrompt(): ReactElement | null {
  const t = useStrings(linkStrings);
  const navigation = useStackNavigation();
  const state = useAppSelector(selectLink)?.state;
  if (!state || state === 'linked') return null;
  const onPress = (): void =>
    state === 'unavailable' ? navigation.popTo('Tabs', { screen: 'Vehicles' }) : navigation.navigate('OfficialLink');
  return (
    <Note
      testID="link-prompt"
      tone={state === 'expired' ? 'caution' : 'info'}
      title={t.state[state]}
      text={t.prompt[state]}
      action={{ testID: 'link-prompt-action', label: t.action[state], onPress }}
    />
  );
}

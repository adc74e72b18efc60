import type { ReactElement } from 'react';
import { StackPage } from '@/components/ui';
import { MembersOnly } from '@/features/account/MembersOnly';
import { FeedbackForm } from '@/features/feedback/FeedbackForm';
import { strings } from '@/features/feedback/strings';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactElement {
  const t = useStrings(strings);
  return (
    <StackPage testID="feedback-screen" title={t.title}>
      <MembersOnly>
        <FeedbackForm pointId={route.params?.pointId} />
      </MembersOnly>
    </StackPage>
  );
}

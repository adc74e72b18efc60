import type { ReactElement } from 'react';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { failureText, isUnreachable } from '@/lib/failure';
import { Note } from './Note';

interface RetryProps {
  error?: unknown;
  /** Replaces the error's own plain words. */
  text?: string;
  onRetry: () => void;
  testID?: string;
}

export function Retry({ error, text, onRetry, testID = 'retry-note' }: RetryProps): ReactElement {
  const common = useStrings(commonStrings);
  const lang = useLanguage();
  return (
    <Note
      testID={testID}
      tone="caution"
      icon={isUnreachable(error) ? 'cloud-offline' : undefined}
      text={text ?? failureText(error, lang)}
      action={{ label: common.retry, onPress: onRetry, testID: 'retry' }}
    />
  );
}

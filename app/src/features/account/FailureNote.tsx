import type { ReactElement } from 'react';
import { Note, Retry } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { type Failure, failureText } from '@/lib/failure';

interface FailureNoteProps {
  error: Failure | undefined;
  /** A feature's own words for the server's codes. */
  words?: Record<string, string>;
  onRetry?: () => void;
}

// Sign-in and the link prompt answer these, and go away once the user has acted.
const ANSWERED_ELSEWHERE = ['sign_in_required', 'account_deleted', 'not_linked', 'link_expired'];

export function FailureNote({ error, words, onRetry }: FailureNoteProps): ReactElement | null {
  const lang = useLanguage();
  if (!error || ANSWERED_ELSEWHERE.includes(error.code ?? '')) return null;
  const text = failureText(error, lang, words);
  const refused = error.code !== undefined && error.kind !== 'server';
  if (onRetry && !refused) return <Retry error={error} text={text} onRetry={onRetry} />;
  return <Note testID="failure-note" tone={refused ? 'restricted' : 'caution'} text={text} />;
}

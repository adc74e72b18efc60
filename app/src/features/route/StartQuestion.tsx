import { formatDistance, formatDuration, verdictWords } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { Note, QuestionSheet, Text } from '@/components/ui';
import type { CheckedStart } from '@/hooks/useCheckedStart';
import { useNow } from '@/hooks/useNow';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { failureText } from '@/lib/failure';
import { strings } from './strings';

/** Asks before driving a route that is restricted, or is not what the driver was looking at. */
export function StartQuestion({ step, start, confirm, cancel }: CheckedStart): ReactElement | null {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const lang = useLanguage();
  const nowMs = useNow();
  const sheet = { visible: true, testID: 'start-question', cancelLabel: t.keepPlanning, onCancel: cancel };

  if (step.is === 'failed') {
    return (
      <QuestionSheet
        {...sheet}
        title={t.notChecked}
        text={failureText(step.error, lang)}
        confirmLabel={common.retry}
        onConfirm={start}
      />
    );
  }
  if (step.is !== 'asking' || !step.concern) return null;
  const { route, concern } = step;
  const { tone, label, sentence } = verdictWords(route, lang, nowMs);
  return (
    <QuestionSheet
      {...sheet}
      danger={concern === 'restricted'}
      title={t.concerns[concern]}
      confirmLabel={t.confirm[concern]}
      onConfirm={confirm}
    >
      <Note tone={tone} title={label} text={sentence} />
      <Text variant="detail" color="soft">
        {[formatDuration(route.durationS, lang), formatDistance(route.distanceM, lang), t.via(route.via)].join(' · ')}
      </Text>
    </QuestionSheet>
  );
}

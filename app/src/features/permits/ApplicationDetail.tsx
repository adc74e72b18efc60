import { isPending, type PermitApplication } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Button, Heading, Note, Pill, Row, Rows, Section, Surface, Text } from '@/components/ui';
import { FailureNote } from '@/features/account/FailureNote';
import { ReminderToggle } from '@/features/reminders/ReminderToggle';
import { StatementLine } from '@/features/statement/StatementLine';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useLanguage } from '@/i18n';
import { DeleteApplication } from './DeleteApplication';
import { LinkPrompt } from './LinkPrompt';
import { selectLinked } from './permitsSlice';
import { syncApplication } from './permitThunks';
import { dayAndClock, markSimulated, outcomeText, statusWords } from './permitWords';
import { ResultsToggle } from './ResultsToggle';
import { StandInControls } from './StandInControls';
import { strings } from './strings';

export function ApplicationDetail({ application }: { application: PermitApplication }): ReactElement {
  const { id, plate, permitType, status, officialRef, lastCheckedAt, history, simulated, validTo } = application;
  const lang = useLanguage();
  const t = strings[lang];
  const now = useNow();
  const linked = useAppSelector(selectLinked);
  const sync = useRequest(syncApplication);
  const smallPrint = [
    officialRef && t.reference(officialRef),
    t.lastChecked(dayAndClock(Date.parse(lastCheckedAt), lang)),
    isPending(status) && linked && t.polling,
  ];

  return (
    <>
      <LinkPrompt />
      <Surface>
        <Pill testID="application-status" {...statusWords(application, now, lang)} />
        <Heading>{`${plate} · ${t.type[permitType]}`}</Heading>
        <Text testID="application-outcome">{outcomeText(application, lang)}</Text>
        <Text variant="detail" color="soft" selectable>
          {smallPrint.filter(Boolean).join('\n')}
        </Text>
        <Button
          testID="sync"
          kind="quiet"
          icon="sync"
          label={t.sync}
          busy={sync.busy}
          disabled={!linked}
          onPress={() => sync.run(id)}
        />
        <FailureNote error={sync.error} words={t.refusals} onRetry={() => sync.run(id)} />
        {sync.succeeded && <Note tone="info" text={t.synced} />}
      </Surface>
      {isPending(status) && (
        <Rows>
          <ResultsToggle />
        </Rows>
      )}
      {status === 'approved' && validTo !== null && (
        <Rows>
          <ReminderToggle permitId={id} />
        </Rows>
      )}
      {simulated && <StandInControls application={application} disabled={!linked} />}
      <Section title={t.history}>
        <Rows>
          {history.map((step, index) => (
            <Row
              key={index}
              testID="history-step"
              title={markSimulated(t.status[step.status], simulated && !isPending(step.status), lang)}
              value={dayAndClock(Date.parse(step.at), lang)}
            />
          ))}
        </Rows>
      </Section>
      <DeleteApplication id={id} />
      <StatementLine />
    </>
  );
}

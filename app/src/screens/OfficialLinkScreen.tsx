import type { ReactElement } from 'react';
import { useAppSelector } from '@/app/hooks';
import { Placeholder, Row, Rows, Section, StackPage } from '@/components/ui';
import { selectSignedIn } from '@/features/account/accountSlice';
import { FailureNote } from '@/features/account/FailureNote';
import { MembersOnly } from '@/features/account/MembersOnly';
import { LinkActions } from '@/features/permits/LinkActions';
import { LinkPrompt } from '@/features/permits/LinkPrompt';
import { LinkRow } from '@/features/permits/LinkRow';
import { linkStrings } from '@/features/permits/linkStrings';
import { refreshLink } from '@/features/permits/linkThunks';
import { selectLink } from '@/features/permits/permitsSlice';
import { SimulationNote } from '@/features/permits/SimulationNote';
import { StatementLine } from '@/features/statement/StatementLine';
import { useLoad } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';

export function OfficialLinkScreen(): ReactElement {
  const t = useStrings(linkStrings);
  const link = useAppSelector(selectLink);
  const load = useLoad(refreshLink, useAppSelector(selectSignedIn));
  return (
    <StackPage
      testID="official-link-screen"
      title={t.title}
      footer={link && link.state !== 'unavailable' && <LinkActions link={link} />}
    >
      <MembersOnly>
        <FailureNote error={load.error} onRetry={load.run} />
        {!link && !load.error && <Placeholder />}
        {link?.state === 'unavailable' && <LinkPrompt />}
        {link && link.state !== 'unavailable' && (
          <>
            {link.simulated && <SimulationNote />}
            <Rows>
              <LinkRow />
            </Rows>
            <Section title={t.explanation}>
              <Rows>
                <Row icon="paper-plane" title={t.sends} subtitle={t.sendsText} />
                <Row icon="sync" title={t.reads} subtitle={t.readsText} />
                <Row icon="lock-closed" title={t.keeps} subtitle={t.keepsText} />
              </Rows>
            </Section>
          </>
        )}
        <StatementLine />
      </MembersOnly>
    </StackPage>
  );
}

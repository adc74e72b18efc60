import { STATEMENT } from '@bjnav/core/phrases';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useStrings } from '@/i18n';

export function StatementLine(): ReactElement {
  return (
    <Text testID="statement-line" variant="fine" color="soft">
      {useStrings(STATEMENT.line)}
    </Text>
  );
}

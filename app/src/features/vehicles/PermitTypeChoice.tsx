import type { PermitType } from '@bjnav/core/rules';
import type { ReactElement } from 'react';
import { ChoiceRow, Labelled, Rows } from '@/components/ui';
import { useStrings } from '@/i18n';
import { strings } from './strings';

const TYPES: PermitType[] = ['withinSixRing', 'sixRing'];

interface PermitTypeChoiceProps {
  value: PermitType;
  onChange: (type: PermitType) => void;
  /** Each option gets this, a hyphen and its type. */
  testID: string;
}

export function PermitTypeChoice({ value, onChange, testID }: PermitTypeChoiceProps): ReactElement {
  const t = useStrings(strings);
  return (
    <Labelled label={t.permitType}>
      <Rows role="radiogroup" aria-label={t.permitType}>
        {TYPES.map((type) => (
          <ChoiceRow
            key={type}
            testID={`${testID}-${type}`}
            title={t.permitTypes[type]}
            subtitle={t.permitAreas[type]}
            selected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Rows>
    </Labelled>
  );
}

import type { PermitApplication } from '@bjnav/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/i18n';
import { outcomeText, statusWords } from './permitWords';
import { strings } from './strings';

interface ApplicationRowProps {
  application: PermitApplication;
  withPlate?: boolean;
}

export function ApplicationRow({ application, withPlate }: ApplicationRowProps): ReactElement {
  const lang = useLanguage();
  const navigation = useNavigation();
  const { tone, icon, label } = statusWords(application, useNow(), lang);
  const type = strings[lang].type[application.permitType];
  return (
    <Row
      testID="application-row"
      icon={icon}
      tone={tone}
      title={label}
      subtitle={`${withPlate ? `${application.plate} · ${type}` : type}\n${outcomeText(application, lang)}`}
      onPress={() => navigation.navigate('PermitDetail', { applicationId: application.id })}
    />
  );
}

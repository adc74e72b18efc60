import { languageSchema } from '@bjnav/core/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Row, Rows, Section, Segmented, Surface } from '@/components/ui';
import { selectUser } from '@/features/account/accountSlice';
import { useStrings } from '@/i18n';
import { selectSettings, settingsChanged } from './settingsSlice';
import { LANGUAGE_NAMES, strings } from './strings';

export function GeneralSettings(): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { language } = useAppSelector(selectSettings);
  const user = useAppSelector(selectUser);
  const languages = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

  return (
    <Section title={t.general}>
      <Rows>
        <Row
          testID="account-entry"
          icon="person"
          title={user ? t.account : t.signIn}
          subtitle={user ? user.nickname : t.signInHint}
          onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
        />
        {user && (
          <Row
            testID="permits-entry"
            icon="document-text"
            title={t.permits}
            onPress={() => navigation.navigate('Permits')}
          />
        )}
      </Rows>
      <Surface>
        <Segmented
          testID="language"
          label={t.language}
          options={[{ value: null, label: t.deviceLanguage }, ...languages]}
          value={language}
          onChange={(chosen) => dispatch(settingsChanged({ language: chosen }))}
        />
      </Surface>
    </Section>
  );
}

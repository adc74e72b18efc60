import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings, useStrings } from '@/i18n';
import { corners, makeStyles, sizes, spacing } from '@/theme';
import { RoundButton, type RoundButtonProps } from './RoundButton';
import { Heading, Text } from './Text';

interface PageProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  testID?: string;
}

/** The scaffold of a tab: a title and one line, then cards. The tab bar keeps it clear of the home bar. */
export function TabPage({ title, subtitle, children, testID }: PageProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View testID={testID} role="main" style={[styles.page, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.tabTitle}>
          <Heading variant="title">{title}</Heading>
          <Text variant="detail" color="soft">
            {subtitle}
          </Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

export function BackButton({ kind = 'plain' }: Pick<RoundButtonProps, 'kind'>): ReactElement {
  const navigation = useNavigation();
  const common = useStrings(commonStrings);
  return <RoundButton testID="back" kind={kind} icon="chevron-back" label={common.back} onPress={navigation.goBack} />;
}

interface StackPageProps extends PageProps {
  /** Stays in view above the keyboard and the home bar. */
  footer?: ReactNode;
  navy?: boolean;
}

/** The scaffold of a pushed screen. */
export function StackPage({ title, subtitle, footer, navy, children, testID }: StackPageProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View testID={testID} role="main" style={[styles.page, { paddingBottom: bottom }]}>
      {navy && focused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[navy && styles.navy, { paddingTop: top }]}>
          <View style={[styles.column, styles.header, navy && styles.navyHeader]}>
            <BackButton kind={navy ? 'navy' : 'plain'} />
            <View style={styles.fill}>
              <Heading variant="title" color={navy ? 'onNavy' : 'text'}>
                {title}
              </Heading>
              {!!subtitle && (
                <Text variant="detail" color={navy ? 'softOnNavy' : 'soft'}>
                  {subtitle}
                </Text>
              )}
            </View>
          </View>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
        {!!footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  tabTitle: { gap: spacing.hair, paddingTop: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingRight: spacing.gutter },
  navy: {
    marginBottom: spacing.gutter,
    borderBottomLeftRadius: corners.navy,
    borderBottomRightRadius: corners.navy,
    backgroundColor: colors.navy.fill,
  },
  navyHeader: { gap: spacing.lg, paddingLeft: spacing.gutter, paddingVertical: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));

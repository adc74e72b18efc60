import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Empty } from '@/components/ui';
import { useStrings } from '@/i18n';
import { reportCrash } from '@/services/crashReports';
import { makeStyles, spacing } from '@/theme';
import { strings } from './strings';

function CrashPage({ onRestart }: { onRestart: () => void }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  return (
    <View testID="crash-page" style={styles.page}>
      <Empty
        icon="construct-outline"
        title={t.crashTitle}
        text={t.crashText}
        action={{ label: t.restart, onPress: onRestart }}
      />
    </View>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? <CrashPage onRestart={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: spacing.gutter, backgroundColor: colors.page },
}));

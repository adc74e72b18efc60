import type { Route, RouteReply } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StatementLine } from '@/features/statement/StatementLine';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useShortScreen } from '@/hooks/useShortScreen';
import { spacing } from '@/theme';
import { remediesFor } from './remedies';
import { RemedyCards } from './RemedyCards';
import { RouteOptions } from './RouteOptions';
import type { RouteChoice } from './useRouteChoice';
import { Verdict } from './Verdict';

interface RouteSummaryProps {
  plan: RoutePlan;
  reply: RouteReply;
  route: Route;
  choice: RouteChoice;
}

/** The verdict, what to do instead, and the options. A short screen gives the cards one sideways strip until pulled up. */
export function RouteSummary({
  plan: { draft, car, circumstances, key },
  reply,
  route,
  choice,
}: RouteSummaryProps): ReactElement {
  const short = useShortScreen();
  const remedies = remediesFor(reply, draft.bySubwayTo, circumstances.lang, circumstances.nowMs);
  const inStrip = short && !choice.detailsOpen;
  const groupStyle = short && !inStrip ? styles.stack : styles.row;
  const instead = remedies.length > 0 && (
    <RemedyCards key="remedies" remedies={remedies} vehicleId={car?.id} style={groupStyle} />
  );
  const options = (
    <RouteOptions
      key="options"
      routes={reply.routes}
      chosen={route}
      onChoose={choice.choose}
      style={groupStyle}
      equal={!short}
    />
  );
  const cards = reply.routes[0].verdict === 'restricted' ? [instead, options] : [options, instead];
  return (
    <View style={styles.summary}>
      <Verdict route={route} />
      {inStrip ? (
        <ScrollView
          key={key}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={[styles.row, styles.strip]}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
      <StatementLine />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.hair },
  bleed: { marginHorizontal: -spacing.lg },
  strip: { paddingHorizontal: spacing.lg },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
});

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { StatementLine } from '@/features/statement/StatementLine';
import type { DeviceLocation } from '@/hooks/useLocation';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { PlanStatus } from './PlanStatus';
import { PullUpSheet } from './PullUpSheet';
import { remediesFor } from './remedies';
import { RemedyCards } from './RemedyCards';
import { RouteActions } from './RouteActions';
import { RouteDetails } from './RouteDetails';
import { RouteOptions } from './RouteOptions';
import { SpotRow } from './SpotRow';
import { SpotStepper } from './SpotStepper';
import { strings } from './strings';
import type { RouteChoice } from './useRouteChoice';
import { Verdict } from './Verdict';

type SheetProps = ComponentProps<typeof PullUpSheet>;

interface RouteSheetProps extends Pick<SheetProps, 'room' | 'openHeight' | 'onRestingHeight'> {
  plan: RoutePlan;
  choice: RouteChoice;
  location: DeviceLocation;
  locatable: boolean;
}

/** The answer: the verdict with its options, one spot along the route, or why there is no route yet. */
export function RouteSheet({ plan, choice, location, locatable, ...frame }: RouteSheetProps): ReactElement {
  const t = useStrings(strings);
  const { reply, draft, car, circumstances } = plan;
  const { route, spot } = choice;

  function content(): Pick<SheetProps, 'summary' | 'footer'> {
    if (!reply || !route) {
      return {
        summary: (
          <View style={styles.padded}>
            <PlanStatus plan={plan} locatable={locatable} onEnableLocation={location.enable} />
          </View>
        ),
        footer: null,
      };
    }
    if (spot) {
      return {
        summary: (
          <View testID="route-spot" style={styles.padded}>
            <SpotRow spot={spot} />
            {'text' in spot && <Text variant="detail">{spot.text}</Text>}
          </View>
        ),
        footer: <SpotStepper spot={spot} choice={choice} />,
      };
    }
    const remedies = remediesFor(reply, draft.bySubwayTo, circumstances.lang, circumstances.nowMs);
    return {
      summary: (
        <View style={styles.summary}>
          <Verdict route={route} />
          {remedies.length > 0 && <RemedyCards remedies={remedies} vehicleId={car?.id} />}
          <RouteOptions routes={reply.routes} chosen={route} onChoose={choice.choose} />
          <View style={styles.smallPrint}>
            <Text variant="fine" color="soft">
              {t.estimates}
            </Text>
            <StatementLine />
          </View>
        </View>
      ),
      footer: <RouteActions key={plan.key} plan={plan} route={route} choice={choice} location={location} />,
    };
  }

  return (
    <PullUpSheet
      {...frame}
      {...content()}
      details={route && <RouteDetails choice={choice} />}
      open={choice.detailsOpen}
      onOpenChange={choice.openDetails}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  smallPrint: { paddingHorizontal: spacing.lg },
});

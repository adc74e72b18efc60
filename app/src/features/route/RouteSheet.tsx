import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { DeviceLocation } from '@/hooks/useLocation';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { spacing } from '@/theme';
import { PlanStatus } from './PlanStatus';
import { PullUpSheet } from './PullUpSheet';
import { RouteActions } from './RouteActions';
import { RouteDetails } from './RouteDetails';
import { RouteSummary } from './RouteSummary';
import { SpotRow } from './SpotRow';
import { SpotStepper } from './SpotStepper';
import type { RouteChoice } from './useRouteChoice';

type SheetProps = ComponentProps<typeof PullUpSheet>;

interface RouteSheetProps extends Pick<SheetProps, 'room' | 'openHeight' | 'onRestingHeight'> {
  plan: RoutePlan;
  choice: RouteChoice;
  location: DeviceLocation;
  locatable: boolean;
}

/** The answer: the verdict with its options, one spot along the route, or why there is no route yet. */
export function RouteSheet({ plan, choice, location, locatable, ...frame }: RouteSheetProps): ReactElement {
  const { reply } = plan;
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
    return {
      summary: <RouteSummary plan={plan} reply={reply} route={route} choice={choice} />,
      footer: (
        <RouteActions
          key={[plan.key, ...route.via].join()}
          plan={plan}
          route={route}
          choice={choice}
          location={location}
        />
      ),
    };
  }

  return (
    <PullUpSheet
      {...frame}
      {...content()}
      details={route && !spot && <RouteDetails route={route} choice={choice} />}
      open={choice.detailsOpen}
      onOpenChange={choice.openDetails}
    />
  );
}

const styles = StyleSheet.create({
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

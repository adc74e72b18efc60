import type { Route } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button, Icon, type IconName, Tappable, Text } from '@/components/ui';
import { useStatementGate } from '@/features/statement/useStatementGate';
import { useCheckedStart } from '@/hooks/useCheckedStart';
import type { DeviceLocation } from '@/hooks/useLocation';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useStartTrip } from '@/hooks/useStartTrip';
import { useStrings } from '@/i18n';
import { sizes, spacing, textIsLarge } from '@/theme';
import { departureOf } from './question';
import { StartQuestion } from './StartQuestion';
import { strings } from './strings';
import type { RouteChoice } from './useRouteChoice';

interface RouteActionsProps {
  plan: RoutePlan;
  route: Route;
  choice: RouteChoice;
  location: DeviceLocation;
}

export function RouteActions({
  plan,
  route,
  choice,
  location: { access, fix, enable },
}: RouteActionsProps): ReactElement {
  const t = useStrings(strings);
  const main = !useShortScreen();
  const gate = useStatementGate();
  const startTrip = useStartTrip();
  const checked = useCheckedStart(plan, route, fix);
  const { vehicle, nowMs } = plan.circumstances;
  const { sample } = route.map;
  const simulate = {
    testID: 'route-simulate',
    onPress: () => gate.pass(() => startTrip({ route, vehicle, simulated: true })),
  };

  return (
    <View style={styles.actions}>
      {sample && (
        <Text variant="fine" color="caution">
          {t.cannotStart.sample}
        </Text>
      )}
      {!sample && access !== 'granted' && (
        <Tappable testID="route-needs-location" onPress={enable} style={styles.reason}>
          <Text variant="fine" color="caution" style={styles.fill}>
            {t.cannotStart[access]}
          </Text>
          <Text variant="detail" medium color="accent">
            {t.enableLocation}
          </Text>
        </Tappable>
      )}
      <View style={styles.buttons}>
        <SideAction
          testID="route-details"
          icon={choice.detailsOpen ? 'map-outline' : 'list-outline'}
          label={choice.detailsOpen ? t.showMap : t.details}
          onPress={() => choice.openDetails(!choice.detailsOpen)}
        />
        {sample ? (
          <Button {...simulate} main={main} icon="play" label={t.simulatedDrive} style={styles.fill} />
        ) : (
          <>
            <SideAction {...simulate} icon="play-circle-outline" label={t.simulate} />
            <Button
              testID="route-go"
              main={main}
              icon={textIsLarge() ? undefined : 'navigate'}
              label={departureOf(plan.draft, nowMs) === null ? t.start : t.startNow}
              busy={checked.step.is === 'checking'}
              disabled={access !== 'granted'}
              onPress={() => gate.pass(checked.start)}
              style={styles.fill}
            />
          </>
        )}
      </View>
      {gate.sheet}
      <StartQuestion {...checked} />
    </View>
  );
}

function SideAction({ icon, label, ...rest }: Action & { icon: IconName }): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={styles.side}>
      <Icon name={icon} size={sizes.iconLarge} />
      {!textIsLarge() && <Text variant="fine">{label}</Text>}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  reason: { minHeight: sizes.tightTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { minWidth: sizes.row, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
});

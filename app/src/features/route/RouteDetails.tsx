import type { Route } from '@bjnav/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rows, Section, Tappable, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { spacing } from '@/theme';
import { SpotRow } from './SpotRow';
import { strings } from './strings';
import type { RouteChoice, Spot } from './useRouteChoice';

export function RouteDetails({
  route,
  choice: { items, steps, showSpot },
}: {
  route: Route;
  choice: RouteChoice;
}): ReactElement {
  const t = useStrings(strings);
  const list = (spots: readonly Spot[], testID: string): ReactElement => (
    <Rows>
      {spots.map((spot) => (
        <Tappable
          key={spot.id}
          testID={testID}
          accessibilityHint={t.showOnMap}
          onPress={() => showSpot(spot.id)}
          style={styles.row}
        >
          <SpotRow spot={spot} />
        </Tappable>
      ))}
    </Rows>
  );
  return (
    <View style={styles.details}>
      <Section title={t.restrictions(route.restrictionIds.length)}>
        {items.length > 0 ? (
          list(items, 'route-item')
        ) : (
          <Text variant="detail" color="soft">
            {t.noRestrictions}
          </Text>
        )}
      </Section>
      <Section title={t.directions}>
        <Text variant="detail" color="soft">
          {t.via(route.via)}
        </Text>
        {list(steps, 'route-step')}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  row: { padding: spacing.md },
});

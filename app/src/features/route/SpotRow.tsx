import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '@/components/ui';
import { ManeuverArrow } from '@/features/trip/ManeuverArrow';
import { useStrings } from '@/i18n';
import { sizes, spacing, useColors } from '@/theme';
import type { RouteItem } from './routeItems';
import type { RouteStep } from './routeSteps';
import { strings } from './strings';
import type { Spot } from './useRouteChoice';

export const SpotRow = ({ spot }: { spot: Spot }): ReactElement =>
  'instruction' in spot ? <StepRow step={spot} /> : <ItemRow item={spot} />;

function ItemRow({ item: { icon, tone, title, reason, passing, hours } }: { item: RouteItem }): ReactElement {
  const binds = tone !== 'neutral';
  return (
    <View style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <Text medium={binds}>{title}</Text>
        <Text variant="detail" medium={binds} color={binds ? tone : 'soft'}>
          {reason}
        </Text>
        <Text variant="detail" color="soft">
          {passing}
        </Text>
        <Text variant="detail" color="soft">
          {hours}
        </Text>
      </View>
    </View>
  );
}

function StepRow({ step: { type, instruction, distance, restricted } }: { step: RouteStep }): ReactElement {
  const t = useStrings(strings);
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.arrow}>
        <ManeuverArrow type={type} size={spacing.xxl} color={colors.text} />
      </View>
      <View style={styles.words}>
        <Text>{instruction}</Text>
        {!!distance && (
          <Text variant="detail" color={restricted ? 'restricted' : 'soft'}>
            {restricted ? t.restrictedStep(distance) : distance}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  arrow: { width: sizes.tile, height: sizes.tile, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, justifyContent: 'center', gap: spacing.hair },
});

import { formatMoment } from '@bjnav/core/phrases';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '@/app/hooks';
import { BackButton, RoundButton, Tappable, Text } from '@/components/ui';
import { DepartureSheet } from '@/features/departure/DepartureSheet';
import { PlateBadge } from '@/features/vehicles/PlateBadge';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useStrings } from '@/i18n';
import { corners, floating, makeStyles, sizes, spacing, strokes } from '@/theme';
import { departureOf } from './question';
import { endLabel } from './remedies';
import { departureChosen, type EndField, endsSwapped } from './routeSlice';
import { strings } from './strings';
import { TripChip } from './TripChip';
import { VehicleSheet } from './VehicleSheet';

interface TripCardProps {
  plan: RoutePlan;
  /** False when the driver's position cannot be had, so "My location" must be replaced. */
  locatable: boolean;
}

/** The question: from where, to where, in which car and when. */
export function TripCard({ plan: { draft, car, circumstances }, locatable }: TripCardProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const short = useShortScreen();
  const [picking, setPicking] = useState<'vehicle' | 'departure' | null>(null);
  const { lang, nowMs, vehicle } = circumstances;
  const departMs = departureOf(draft, nowMs);

  const endButton = (field: EndField): ReactElement => {
    const end = draft[field] === 'here' && !locatable ? null : draft[field];
    const label = end ? endLabel(end, lang) : t.choose[field];
    return (
      <Tappable
        testID={`route-${field}`}
        aria-label={`${t.fields[field]}: ${label}`}
        onPress={() => navigation.navigate('Search', { field })}
        style={[styles.end, short && styles.endBeside]}
      >
        <View style={[styles.dot, styles[`${field}Dot`]]} />
        <Text
          variant={short ? 'detail' : 'body'}
          medium={!!end}
          color={end ? 'text' : 'soft'}
          numberOfLines={1}
          style={styles.fill}
        >
          {label}
        </Text>
      </Tappable>
    );
  };
  const swap = (
    <RoundButton
      testID="route-swap"
      kind="plain"
      icon={short ? 'swap-horizontal' : 'swap-vertical'}
      label={t.swap}
      onPress={() => dispatch(endsSwapped())}
    />
  );

  return (
    <View style={styles.card}>
      {short ? (
        <View style={[styles.row, styles.oneLine]}>
          <BackButton />
          {endButton('start')}
          {swap}
          {endButton('end')}
        </View>
      ) : (
        <View style={[styles.row, styles.twoLines]}>
          <BackButton />
          <View style={styles.ends}>
            {endButton('start')}
            <View style={styles.rule} />
            {endButton('end')}
          </View>
          {swap}
        </View>
      )}
      <View style={[styles.row, styles.chips, !short && styles.underEnds]}>
        {car ? (
          <TripChip testID="route-vehicle" name={`${t.vehicle} ${car.plate}`} onPress={() => setPicking('vehicle')}>
            <PlateBadge vehicle={car} small />
          </TripChip>
        ) : (
          <TripChip
            testID="route-vehicle"
            icon="car-outline"
            label={t.addVehicle}
            onPress={() => navigation.navigate('VehicleForm')}
          />
        )}
        <TripChip
          testID="route-departure"
          icon="time-outline"
          label={departMs === null ? t.leaveNow : formatMoment(departMs, nowMs, lang)}
          name={departMs === null ? undefined : t.leaveAt(formatMoment(departMs, nowMs, lang))}
          onPress={() => setPicking('departure')}
        />
      </View>
      <VehicleSheet visible={picking === 'vehicle'} chosenId={car?.id} onClose={() => setPicking(null)} />
      {picking === 'departure' && (
        <DepartureSheet
          vehicle={vehicle}
          departMs={departMs}
          onClose={() => setPicking(null)}
          onChoose={(chosenMs) => {
            dispatch(departureChosen(chosenMs));
            setPicking(null);
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    ...floating,
    borderRadius: corners.sheet,
    borderWidth: strokes.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  oneLine: { paddingRight: spacing.sm, borderBottomWidth: strokes.thin, borderColor: colors.border },
  twoLines: { paddingTop: spacing.sm },
  fill: { flex: 1 },
  ends: { flex: 1, borderRadius: corners.surface, backgroundColor: colors.field },
  end: {
    minHeight: sizes.tightTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  endBeside: { flex: 1, gap: spacing.sm, paddingHorizontal: 0 },
  rule: { height: strokes.thin, marginLeft: spacing.xxl, marginRight: spacing.md, backgroundColor: colors.border },
  dot: { width: spacing.sm, height: spacing.sm },
  startDot: { borderRadius: corners.round, backgroundColor: colors.map.start },
  endDot: { borderRadius: spacing.hair, backgroundColor: colors.text },
  chips: { flexWrap: 'wrap', columnGap: spacing.gutter, paddingHorizontal: spacing.lg },
  underEnds: { paddingLeft: sizes.target },
}));

import type { RouteErrorCode } from '@bjnav/core/api';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Note, Placeholder, Retry, Text } from '@/components/ui';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useStrings } from '@/i18n';
import { toFailure } from '@/lib/failure';
import type { EndField } from './routeSlice';
import { strings } from './strings';

const END_AT_FAULT: Record<RouteErrorCode, EndField> = {
  start_off_map: 'start',
  end_off_map: 'end',
  same_start_and_end: 'end',
  no_route: 'end',
};

const isRouteError = (code: string | undefined): code is RouteErrorCode => code !== undefined && code in END_AT_FAULT;

interface PlanStatusProps {
  plan: RoutePlan;
  locatable: boolean;
  onEnableLocation: () => void;
}

/** Stands where the verdict will be: what is missing, what went wrong, or that the answer is on its way. */
export function PlanStatus({
  plan: { draft, gap, error, retry },
  locatable,
  onEnableLocation,
}: PlanStatusProps): ReactElement {
  const t = useStrings(strings);
  const navigation = useNavigation();
  // The screen stays mounted under Navigation, where a placeholder would pulse for the whole drive.
  const focused = useIsFocused();
  const chooseButton = (field: EndField): ReactElement => (
    <Button icon="search" label={t.choose[field]} onPress={() => navigation.navigate('Search', { field })} />
  );

  if (gap === 'start' || gap === 'end') {
    return (
      <>
        <Note tone="info" text={t.pressHint} />
        {chooseButton(gap)}
      </>
    );
  }
  if (gap === 'position') {
    return (
      <>
        {locatable ? (
          <Note tone="info" icon="locate" text={t.locating} />
        ) : (
          <Note tone="caution" text={t.noPosition} action={{ label: t.enableLocation, onPress: onEnableLocation }} />
        )}
        {chooseButton(draft.start === 'here' ? 'start' : 'end')}
      </>
    );
  }
  const code = gap === 'sameEnds' ? 'same_start_and_end' : error ? toFailure(error).code : undefined;
  if (isRouteError(code)) {
    return (
      <>
        <Note testID="route-error" tone="caution" text={t.errors[code]} />
        {chooseButton(END_AT_FAULT[code])}
      </>
    );
  }
  if (error) return <Retry error={error} onRetry={retry} />;
  return (
    <>
      <Text color="soft">{t.planning}</Text>
      {focused && <Placeholder count={3} />}
    </>
  );
}

import type { PlaceResult } from '@bjnav/core/api';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '@/app/hooks';
import { Empty, OfflineNote, Placeholder, Retry } from '@/components/ui';
import { selectTripDraft } from '@/features/route/routeSlice';
import { PlaceList } from '@/features/search/PlaceList';
import { PlaceRow } from '@/features/search/PlaceRow';
import { Recents } from '@/features/search/Recents';
import { SearchBar } from '@/features/search/SearchBar';
import { strings } from '@/features/search/strings';
import { useChooseEnd } from '@/hooks/useChooseEnd';
import { useLocation } from '@/hooks/useLocation';
import { useOffline } from '@/hooks/useOffline';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { commonStrings, useStrings } from '@/i18n';
import { isUnreachable } from '@/lib/failure';
import type { ScreenProps } from '@/navigation/routes';
import { makeStyles, sizes, spacing } from '@/theme';

export function SearchScreen({ navigation, route: { params } }: ScreenProps<'Search'>): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const { top, bottom } = useSafeAreaInsets();
  const { access, fix } = useLocation();
  const otherEnd = useAppSelector(selectTripDraft)[params.field === 'start' ? 'end' : 'start'];
  const chooseEnd = useChooseEnd();
  const [text, setText] = useState('');
  const offline = useOffline();
  const query = offline ? '' : text.trim();
  const { places, settled, error, retry } = usePlaceSearch(query, fix);

  const choose = (place: PlaceResult | 'here'): void => {
    chooseEnd(params.field, place);
    navigation.popTo('Route');
  };
  const picking = { here: fix, onChoose: choose };

  function body(): ReactElement {
    if (offline || (query && isUnreachable(error))) {
      return (
        <>
          <OfflineNote text={t.offline} action={offline ? undefined : { label: common.retry, onPress: retry }} />
          <Recents {...picking} ifNone={null} />
        </>
      );
    }
    if (!query) {
      return (
        <>
          {access === 'granted' && otherEnd !== 'here' && (
            <PlaceRow testID="search-here" icon="locate" name={t.here} onPress={() => choose('here')} />
          )}
          <Recents {...picking} ifNone={<Empty icon="search" title={t.beginTitle} text={t.beginText} />} />
        </>
      );
    }
    if (settled && error) return <Retry error={error} onRetry={retry} />;
    if (places?.length) return <PlaceList {...picking} kind="result" places={places} query={query} />;
    if (!settled) return <Placeholder count={4} />;
    return <Empty icon="map-outline" title={t.nothingTitle(query)} text={t.nothingText} />;
  }

  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <SearchBar prompt={t.prompt[params.field]} text={text} busy={!!query && !settled} onChange={setText} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {body()}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));

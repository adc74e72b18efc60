import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { StorageNote } from '@/features/storage/StorageNote';
import { useStrings } from '@/i18n';
import { MapScreen } from '@/screens/MapScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { VehiclesScreen } from '@/screens/VehiclesScreen';
import { makeStyles, sizes, spacing, strokes, useColors } from '@/theme';
import type { TabRoutes } from './routes';
import { strings } from './strings';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Map: 'map', Vehicles: 'car', Settings: 'settings' } as const;

/** The library's own bar has a fixed height, which clips Chinese labels and large text. */
function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <StorageNote />
      <View role="tablist" style={styles.tabs}>
        {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
          const active = index === state.index;
          return (
            <Tappable
              key={name}
              testID={`tab-${name.toLowerCase()}`}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                size={sizes.iconLarge}
                color={active ? colors.accent : colors.textSoft}
              />
              <Text variant="fine" medium={active} color={active ? 'accent' : 'soft'}>
                {t[name]}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <BottomBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Vehicles" component={VehiclesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: strokes.thin, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.hair,
    paddingVertical: spacing.xs,
  },
}));

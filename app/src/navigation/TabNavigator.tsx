import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { Icon, type IconName } from '../components/Icon';
import { selectChangesNeedingAttention } from '../data/queue/selectors';
import { AisScreen } from '../features/ais/screens/AisScreen';
import { AssetDetailScreen } from '../features/assetDetail/screens/AssetDetailScreen';
import { BargeListScreen } from '../features/board/screens/BargeListScreen';
import { BoardScreen } from '../features/board/screens/BoardScreen';
import { FacilityScreen } from '../features/facilities/screens/FacilityScreen';
import { FleetListScreen } from '../features/fleetList/screens/FleetListScreen';
import { HistoryScreen } from '../features/history/screens/HistoryScreen';
import { FleetMapScreen } from '../features/map/screens/FleetMapScreen';
import { MembersScreen } from '../features/members/screens/MembersScreen';
import { ModuleScreen } from '../features/modules/screens/ModuleScreen';
import { ModulesScreen } from '../features/modules/screens/ModulesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SyncScreen } from '../features/sync/screens/SyncScreen';
import { formatQuantity } from '../formatting';
import { usePalette } from '../hooks/usePalette';
import { useAppSelector } from '../hooks/useStore';
import { FONTS, TAB_BAR_HEIGHT } from '../theme';
import type { TabParams, TabStackParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<TabStackParams>();

const DETAIL_SCREENS = (
  <>
    <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="Facility" component={FacilityScreen} />
  </>
);

function MapStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FleetMap" component={FleetMapScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

function BoardStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Board" component={BoardScreen} />
      <Stack.Screen name="BargeList" component={BargeListScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

function FleetStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FleetList" component={FleetListScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Ais" component={AisScreen} />
      <Stack.Screen name="Modules" component={ModulesScreen} />
      <Stack.Screen name="Module" component={ModuleScreen} />
    </Stack.Navigator>
  );
}

function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.icon, isFocused && { backgroundColor: palette.primaryContainer }]}>
      <Icon name={name} size={22} color={isFocused ? 'primary' : 'secondaryText'} />
    </View>
  );
}

function getTabOptions(
  title: string,
  icon: IconName,
  attentionCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} />,
    tabBarBadge: attentionCount || undefined,
    tabBarAccessibilityLabel:
      attentionCount > 0
        ? `${title}, ${formatQuantity(attentionCount, 'change')} needing attention`
        : title,
  };
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const attentionCount = useAppSelector(
    state => selectChangesNeedingAttention(state).length + state.queue.notices.size,
  );
  const hasMyVessel = useAppSelector(state => state.myVesselId !== null);
  return (
    <Tabs.Navigator
      initialRouteName={hasMyVessel ? 'BoardTab' : 'MapTab'}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarBadgeStyle: { end: -12, color: palette.onFill, fontFamily: FONTS.semiBold },
      }}
    >
      <Tabs.Screen name="MapTab" component={MapStack} options={getTabOptions('Map', 'map')} />
      <Tabs.Screen
        name="BoardTab"
        component={BoardStack}
        options={getTabOptions('Board', 'view-dashboard')}
      />
      <Tabs.Screen
        name="FleetTab"
        component={FleetStack}
        options={getTabOptions('Fleet', 'ferry')}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={getTabOptions('Settings', 'cog', attentionCount)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  icon: { width: 56, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  label: { marginTop: 2, fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 12 },
});

import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { selectMember } from '../data/session/selectors';
import { QueueRecoveryScreen } from '../features/auth/screens/QueueRecoveryScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { WorkspaceSetupScreen } from '../features/auth/screens/WorkspaceSetupScreen';
import { ImportScreen } from '../features/csv/screens/ImportScreen';
import { FacilityFormScreen } from '../features/facilities/screens/FacilityFormScreen';
import { AssetFormScreen } from '../features/fleet/screens/AssetFormScreen';
import { ModuleRequestScreen } from '../features/modules/screens/ModuleRequestScreen';
import { FeedbackScreen } from '../features/settings/screens/FeedbackScreen';
import { usePalette } from '../hooks/usePalette';
import { useAppSelector } from '../hooks/useStore';
import { createNavigationTheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const status = useAppSelector(state => state.session.status);
  const isMember = useAppSelector(state => selectMember(state) !== null);

  if (status === 'restoring') {
    return (
      <ActivityIndicator aria-label="Loading" color={palette.primary} style={styles.loading} />
    );
  }
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'signed_out' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {status === 'queue_unreadable' && (
          <Stack.Screen name="QueueRecovery" component={QueueRecoveryScreen} />
        )}
        {status === 'signed_in' && !isMember && (
          <Stack.Screen name="WorkspaceSetup" component={WorkspaceSetupScreen} />
        )}
        {isMember && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {isMember && (
          <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
            <Stack.Screen name="AssetForm" component={AssetFormScreen} />
            <Stack.Screen name="FacilityForm" component={FacilityFormScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="ModuleRequest" component={ModuleRequestScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1 } });

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { useSessionStore } from '@/stores/session.store';
import type { AuthStackParamList } from '@/types/navigation';
import { AgeBlockScreen } from '../screens/auth/AgeBlockScreen';
import { AgeGateScreen } from '../screens/auth/AgeGateScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator<AuthStackParamList>();

export function AuthNavigator() {
  const theme = useAppTheme();
  const stackOptions = useStackOptions();
  const isAgeConfirmed = useSessionStore(session => session.isAgeConfirmed);
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={stackOptions}>
        {isAgeConfirmed ? (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="AgeGate" component={AgeGateScreen} />
            <Stack.Screen name="AgeBlock" component={AgeBlockScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

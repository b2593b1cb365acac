import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAuthServer } from '../hooks/useAuthServer';
import { CompanySetupScreen } from '../screens/CompanySetupScreen';
import { RedeemCodeScreen } from '../screens/RedeemCodeScreen';
import { RequestResetScreen } from '../screens/RequestResetScreen';
import { ServerAddressScreen } from '../screens/ServerAddressScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { AuthParams } from '../utils/authParams';

const Stack = createNativeStackNavigator<AuthParams>();

/** The signed-out screens. A build with no default server asks for one first. */
export function AuthNavigator() {
  const { serverUrl } = useAuthServer();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {serverUrl ? (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
          <Stack.Screen name="RequestReset" component={RequestResetScreen} />
          <Stack.Screen name="RedeemCode" component={RedeemCodeScreen} />
          <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { NotificationToasts } from '../../features/notifications';
import { RoleChangeDialog } from '../../features/sync';
import { usePermissions } from '../../shared/hooks';
import { AllowedRoutesContext } from '../../shared/navigation';
import { NavigationRoot } from './NavigationRoot';
import { routes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { isTabName, TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function AppNavigator() {
  const permissions = usePermissions();
  const allowedNames = useMemo(
    () =>
      new Set(
        routes
          .filter(route => route.isAllowed?.(permissions) ?? true)
          .map(route => route.name),
      ),
    [permissions],
  );
  const stackRoutes = routes.filter(
    ({ name }) => allowedNames.has(name) && !isTabName(name),
  );
  return (
    <AllowedRoutesContext value={allowedNames}>
      <NavigationRoot>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {stackRoutes.map(({ name, component }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
        <NotificationToasts />
        <RoleChangeDialog />
      </NavigationRoot>
    </AllowedRoutesContext>
  );
}

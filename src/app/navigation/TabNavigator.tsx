import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useAllowedRoutes, type TabParams } from '../../shared/navigation';
import { routes } from './routes';
import { renderTabLayout, renderTabNavigatorLayout } from './screenLayout';
import { TabBar, TABS } from './TabBar';

const Tab = createBottomTabNavigator();

export function isTabName(name: string): name is keyof TabParams {
  return name in TABS;
}

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const allowedNames = useAllowedRoutes();
  const tabRoutes = Object.keys(TABS).flatMap(name =>
    routes.filter(route => route.name === name && allowedNames.has(route.name)),
  );
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={renderTabNavigatorLayout}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Tab.Navigator>
  );
}

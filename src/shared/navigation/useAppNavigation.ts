import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { AppNavigation, RouteName } from './routeTypes';

export const AllowedRoutesContext = createContext<ReadonlySet<RouteName>>(
  new Set(),
);

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns the routes that are registered for the signed-in role. */
export function useAllowedRoutes(): ReadonlySet<RouteName> {
  return useContext(AllowedRoutesContext);
}

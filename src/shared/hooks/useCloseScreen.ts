import { StackActions, useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../navigation';
import type { RecordRoute } from '../navigation/recordRoutes';

const FINISHED_MARK = { isFinished: true };

/** True for an action of useCloseScreen: the screen's record was saved or deleted, so no edit is left to lose. */
export function isFinishedAction(action: object): boolean {
  return 'isFinished' in action;
}

/**
 * Returns a function that removes the current screen, or replaces it with nextRoute. It is safe after an await:
 * if the user has left meanwhile, navigation.goBack would remove whichever screen is in front.
 */
export function useCloseScreen(): (nextRoute?: RecordRoute) => void {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  return nextRoute => {
    const stack = navigation.getState();
    if (stack.routes.some(route => route.key === routeKey)) {
      const action = nextRoute
        ? StackActions.replace(nextRoute.name, nextRoute.params)
        : StackActions.pop();
      navigation.dispatch({
        ...action,
        ...FINISHED_MARK,
        source: routeKey,
        target: stack.key,
      });
    }
  };
}

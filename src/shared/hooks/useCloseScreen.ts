import { StackActions, useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../navigation';
import type { RecordRoute } from '../navigation/recordRoutes';

const FINISHED_MARK = { isFinished: true };

/** True for an action of useCloseScreen: the screen's record was saved or deleted, so no edit is left to lose. */
export function isFinishedAction(action: object): boolean {
  return 'isFinished' in action;
}

/**
 * Returns a function that removes the current screen, and opens nextRoute with the stack action named method.
 * It is safe after an await: if the user has left meanwhile, navigation.goBack would remove whichever screen is in front.
 */
export function useCloseScreen<
  Route extends { name: string; params?: object } = RecordRoute,
>(): (nextRoute?: Route, method?: 'replace' | 'popTo') => void {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  return (nextRoute, method = 'replace') => {
    const stack = navigation.getState();
    if (stack.routes.some(route => route.key === routeKey)) {
      const action = nextRoute
        ? StackActions[method](nextRoute.name, nextRoute.params)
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

import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * Makes `navigate` pop back to a route whose `getId` matches. By default the stack router moves
 * that route to the top, after which the native stack can stop accepting touches:
 * https://github.com/software-mansion/react-native-screens/issues/2578
 */
export function preventRouteReordering<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) => {
      const payload: { name?: string } = action.payload ?? {};
      const shouldPop =
        action.type === 'NAVIGATE' && options.routeGetIdList[payload.name ?? ''] !== undefined;
      return router.getStateForAction(
        state,
        shouldPop ? { ...action, payload: { ...payload, pop: true } } : action,
        options,
      );
    },
  };
}

import { CommonActions, StackRouter } from '@react-navigation/native';

import { preventRouteReordering } from './preventRouteReordering';

const options = {
  routeNames: ['Tabs', 'Task', 'SharedItems'],
  routeParamList: {},
  routeGetIdList: { Task: ({ params }) => params.id },
};

/** Returns the `id` parameter of each route above the tabs, after navigating to each target. */
function getStackIds(...targets) {
  const stackRouter = StackRouter({});
  const { getStateForAction } = preventRouteReordering(stackRouter);
  const { routes } = targets.reduce(
    (state, [name, id]) => getStateForAction(state, CommonActions.navigate(name, { id }), options),
    stackRouter.getInitialState(options),
  );
  return routes.slice(1).map(({ params }) => params.id);
}

it('pops back to a route with the same id', () => {
  expect(getStackIds(['Task', 'a'], ['Task', 'b'], ['Task', 'a'])).toEqual(['a']);
});

it('pushes a route with another id', () => {
  expect(getStackIds(['Task', 'a'], ['Task', 'b'])).toEqual(['a', 'b']);
});

it('pushes a second route of a screen without getId', () => {
  expect(getStackIds(['SharedItems', 'a'], ['Task', 'b'], ['SharedItems', 'c'])).toEqual([
    'a',
    'b',
    'c',
  ]);
});

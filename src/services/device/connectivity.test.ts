import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getReportedStates(nativeStates: (boolean | null)[]) {
  const reportedStates: boolean[] = [];
  connectivity.subscribe((isOnline) => reportedStates.push(isOnline));
  const [nativeListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  nativeStates.forEach((isConnected) => nativeListener({ isConnected } as NetInfoState));
  return reportedStates;
}

it('reports nothing while the state is unknown', () => {
  expect(getReportedStates([null])).toEqual([]);
});

it('reads the state again when the app returns to the foreground', () => {
  connectivity.subscribe(jest.fn());
  const [, nativeListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  nativeListener('background');
  nativeListener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reports the first state and then only changes', () => {
  expect(getReportedStates([true, true, false, false, true])).toEqual([true, false, true]);
});

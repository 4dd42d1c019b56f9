import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceContext } from '@/services/device/DeviceContext';

import { createFakeClock } from '../../../../dev/fakes/createFakeClock';
import { Button } from '../Button';
import { Snackbar } from './Snackbar';
import { SnackbarProvider, useSnackbar } from './SnackbarProvider';
import { useSnackbarOffset } from './useSnackbarOffset';

const Stack = createNativeStackNavigator();

function ScreenWithBar({ navigation }) {
  const { showSnackbar } = useSnackbar();
  useSnackbarOffset(56);
  return (
    <>
      <Button label="Copy" onPress={() => showSnackbar({ message: 'Copied' })} />
      <Button label="Next" onPress={() => navigation.navigate('WithoutBar')} />
    </>
  );
}

function showSnackbarOverBar() {
  render(
    <DeviceContext value={{ clock: createFakeClock(0) }}>
      <NavigationContainer>
        <SnackbarProvider>
          <Stack.Navigator>
            <Stack.Screen name="WithBar" component={ScreenWithBar} />
            <Stack.Screen name="WithoutBar">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </SnackbarProvider>
      </NavigationContainer>
    </DeviceContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
}

it('raises the snackbar while the screen is focused', () => {
  showSnackbarOverBar();

  expect(screen.UNSAFE_getByType(Snackbar).props.offsetDp).toBe(56);
});

it('removes the offset when the screen loses focus', () => {
  showSnackbarOverBar();

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.UNSAFE_getByType(Snackbar).props.offsetDp).toBe(0);
});

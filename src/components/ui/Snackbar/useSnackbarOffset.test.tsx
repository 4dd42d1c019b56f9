import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';

import { DeviceContext } from '@/services/device/DeviceContext';

import { createFakeClock } from '../../../../dev/fakes/createFakeClock';
import { Button } from '../Button';
import { FloatingButton } from '../FloatingButton';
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

function ScreenWithFloatingButton(props) {
  return (
    <>
      <ScreenWithBar {...props} />
      <FloatingButton icon={Plus} label="New task" onPress={jest.fn()} />
    </>
  );
}

function showSnackbarOverBar(component = ScreenWithBar) {
  render(
    <DeviceContext value={{ clock: createFakeClock(0) }}>
      <NavigationContainer>
        <SnackbarProvider>
          <Stack.Navigator>
            <Stack.Screen name="WithBar" component={component} />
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

it('raises the snackbar above a floating button that is above a bar', () => {
  showSnackbarOverBar(ScreenWithFloatingButton);

  expect(screen.UNSAFE_getByType(Snackbar).props.offsetDp).toBe(128);
});

it('removes the offset when the screen loses focus', () => {
  showSnackbarOverBar();

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.UNSAFE_getByType(Snackbar).props.offsetDp).toBe(0);
});

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { buildPerson } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { tap } from '../../../test/support/userActions';
import { OverlayProvider } from '../../components/overlays/OverlayProvider';
import { deletePeople } from '../../store/actions/people';
import { StoreContext } from '../../store/storeContext';
import type { StackParamList } from '../routes';
import { AppearanceProvider } from '../shell/AppearanceProvider';
import { PersonDetailScreen } from './PersonDetailScreen';

const Stack = createNativeStackNavigator<StackParamList>();

/** Renders the screen alone, so that a test can change the store underneath it. */
async function renderProfile() {
  const store = await createTestStore({ people: [buildPerson({ id: 'mara' })] });
  await render(
    <StoreContext value={store}>
      <GestureHandlerRootView>
        <AppearanceProvider>
          <OverlayProvider>
            <NavigationContainer>
              <Stack.Navigator>
                <Stack.Screen
                  name="PersonDetail"
                  component={PersonDetailScreen}
                  initialParams={{ personId: 'mara' }}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </OverlayProvider>
        </AppearanceProvider>
      </GestureHandlerRootView>
    </StoreContext>,
  );
  return store;
}

test('the screen says so when its person is removed', async () => {
  const store = await renderProfile();
  await act(() => deletePeople(store, ['mara']));
  expect(screen.getByText('This profile is no longer here')).toBeOnTheScreen();
});

test('an open sheet closes when the person is removed', async () => {
  const store = await renderProfile();
  await tap('Add moment');
  await act(() => deletePeople(store, ['mara']));
  expect(screen.queryByText('New moment')).toBeNull();
  expect(screen.getByRole('button', { name: 'Go to People' })).toBeOnTheScreen();
});

import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { buildConsumer, buildTask, CONSUMER_ID } from '../../../test/factories';
import { pressButton, typeText } from '../../../test/renderApp';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { ConsumerContext } from '../../context/ConsumerContext';
import { ServicesContext } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { Stack } from '../../navigation/stack';
import { selectLibraryTask } from '../../redux/selectors/tasks';
import { AddTasksScreen } from './AddTasksScreen';
import { LibraryScreen } from './LibraryScreen';

let services;
let editorParams;

function EditorStub({ route }) {
  editorParams = route.params;
  return null;
}

function renderScreen(component) {
  return renderAsync(
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <Provider store={services.store}>
          <ThemeProvider audience="caregiver">
            <ConsumerContext value={buildConsumer()}>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen name="Library" component={component} />
                  <Stack.Screen name="TaskEditor" component={EditorStub} />
                </Stack.Navigator>
              </NavigationContainer>
            </ConsumerContext>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </SafeAreaProvider>,
  );
}

beforeEach(async () => {
  editorParams = undefined;
  services = await createSignedInServices(createTestServer());
});

test('New in the Library tab opens the editor without a person', async () => {
  await renderScreen(LibraryScreen);

  await pressButton('New');

  expect(editorParams).toEqual({});
});

test('New opens the editor with the person whose list is being edited', async () => {
  await renderScreen(AddTasksScreen);

  await pressButton('New');

  expect(editorParams).toEqual({ consumerId: CONSUMER_ID });
});

test('Edit passes an id that resolves to an unused built-in task', async () => {
  await renderScreen(LibraryScreen);
  await pressButton('Preview Brush teeth');

  await pressButton('Edit');

  expect(
    selectLibraryTask(services.store.getState(), editorParams.taskId),
  ).toEqual(buildTask('brush-teeth'));
});

test('a search without results passes the query as the title', async () => {
  await renderScreen(LibraryScreen);
  await typeText('Search tasks', ' piano ');

  await pressButton('Create “Piano”');

  expect(editorParams).toEqual({ title: 'Piano' });
});

test('a search with only partial matches offers to create the task', async () => {
  await renderScreen(LibraryScreen);
  await typeText('Search tasks', 'feed the dog');

  await pressButton('Create it');

  expect(editorParams).toEqual({ title: 'Feed the dog' });
});

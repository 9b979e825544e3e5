import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {queryClient} from '../src/services/queryClient';
import {restoreSavedState} from '../src/services/startUp';
import {store} from '../src/store';
import {connectionChanged} from '../src/store/backend';
import {dataCleared} from '../src/store/saved';
import {settingsChanged} from '../src/store/settings';
import {fakeBackend} from './fakeBackend';
import {resetRegion} from './fakeLocalize';
import {phone} from './fakePhone';
import {NOW, seasonRoutes} from './season';

// Each test that imports this file begins as a fresh install, with a fake clock at NOW.
beforeEach(async () => {
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'queueMicrotask']});
  resetRegion();
  phone.reset();
  await restoreSavedState();
  queryClient.clear();
  await AsyncStorage.clear();
  store.dispatch(dataCleared());
  store.dispatch(connectionChanged({online: true}));
});

afterEach(() => jest.clearAllTimers());

/** Lets time pass on the fake clock. */
export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Presses the control with that label or text, once it is there. */
export const press = async (name, role = /button|tab|radio|checkbox|link/) => {
  fireEvent.press(await screen.findByRole(role, {name}));
  await wait(0);
};

export const turnOn = async name => {
  fireEvent(screen.getByLabelText(name), 'valueChange', true);
  await wait(100);
};

/** Starts the whole app against a fake backend that has the test season and `routes`. */
export const renderApp = async ({routes, settings} = {}) => {
  const backend = fakeBackend({...seasonRoutes(), ...routes});
  store.dispatch(settingsChanged(settings));
  render(<App />);
  await wait(100);
  return backend;
};

import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { AppProviders } from '@/AppProviders';
import { Navigation } from '@/navigation/Navigation';
import { saveSession } from '@/session/sessionStorage';
import { addDraft, selectDraft } from '@/store/slices/drafts';

import { buildProfile, USER_ID } from './factories/profile';
import { createFakeServices } from './fakeServices';
import { mockServer } from './mockServer';

const TAB_NAMES = ['Home', 'Activity', 'Wallet', 'Settings'];

function StoreReporter({ onStore }) {
  const store = useStore();
  useEffect(() => onStore(store), [onStore, store]);
  return null;
}

/** Renders the whole app. `actions` are dispatched before the first signed-in screen renders. */
export async function renderApp({
  services = createFakeServices(),
  isSignedIn = true,
  actions = [],
  initialState = undefined,
} = {}) {
  mockServer.setDefaultResponse('GET /me', buildProfile());
  if (isSignedIn) {
    await saveSession(services.secureStorage, { token: 'test-token', userId: USER_ID });
  }

  let store;
  function handleStore(newStore) {
    if (!store) {
      actions.forEach((action) => newStore.dispatch(action));
    }
    store = newStore;
  }

  await render(
    <AppProviders services={services}>
      <StoreReporter onStore={handleStore} />
      <Navigation initialState={initialState} />
    </AppProviders>,
  );
  return { services, getStore: () => store };
}

/** Renders the app on the signed-in screen `name`, above the tabs. */
export function renderScreen(name: string, params?: object, options = {}) {
  const routes = TAB_NAMES.includes(name)
    ? [{ name: 'Tabs', params: { screen: name, params } }]
    : [{ name: 'Tabs' }, { name, params }];
  return renderApp({ initialState: { routes }, ...options });
}

/** Renders the screen `name` for a Drop that the mock server returns. */
export function renderDropScreen(name: string, drop) {
  mockServer.setResponse(`GET /drops/${drop.id}`, drop);
  return renderScreen(name, { dropId: drop.id });
}

/** Renders the compose step `name` for `draft`. */
export async function renderDraftScreen(name: string, draft, { params = {}, ...options } = {}) {
  const app = await renderScreen(
    name,
    { draftId: draft.id, ...params },
    { actions: [addDraft(draft)], ...options },
  );
  return { ...app, getDraft: () => selectDraft(app.getStore().getState(), draft.id) };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Faster than a query by role, which computes the accessible name of every button. */
export async function pressByLabel(label: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(label));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setNetworkConnected(isConnected: boolean) {
  return act(() => {
    jest
      .mocked(NetInfo.addEventListener)
      .mock.calls.forEach(([listener]) => listener({ isConnected }));
  });
}

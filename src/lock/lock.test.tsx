import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Keyboard, Platform } from 'react-native';
import { toast } from 'sonner-native';

import { loadSession } from '@/session/sessionStorage';
import { setAppState } from '@test/appState';
import { createServicesWithPin, enterPin, PIN } from '@test/lock';
import { advanceTime, fillField, pressButton, renderApp, renderScreen } from '@test/renderApp';

import { loadLockRecord } from './lockStorage';

const HOME_TITLE = 'Make someone’s day';
const LOCK_PROMPT = 'Enter your PIN';
const MINUTE_MS = 60_000;

async function enterWrongPins(count: number) {
  await enterPin('9999'.repeat(count));
}

async function leaveApp(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

async function renderUnlockedScreen(name: string) {
  const result = await renderScreen(name, undefined, { services: await createServicesWithPin() });
  await enterPin(PIN);
  return result;
}

async function restartApp(services) {
  await screen.unmount();
  await renderApp({ services, isSignedIn: false });
}

async function pressSwitch(name: string) {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('at a cold start', () => {
  test('hides the app from screen readers until the PIN is entered', async () => {
    await renderApp({ services: await createServicesWithPin() });
    await screen.findByText('Welcome back, Sam');
    expect(screen.queryByText(HOME_TITLE)).toBeNull();

    await enterPin(PIN);

    expect(await screen.findByText(HOME_TITLE)).toBeVisible();
  });

  test('tries biometrics first', async () => {
    await renderApp({ services: await createServicesWithPin({ isBiometricsEnabled: true }) });

    expect(await screen.findByText(HOME_TITLE)).toBeVisible();
  });

  test('falls back to the PIN without prompting again', async () => {
    const services = await createServicesWithPin({ isBiometricsEnabled: true });
    services.biometrics.authenticateUser.mockResolvedValue(false);
    await renderApp({ services });
    await screen.findByText(LOCK_PROMPT);

    // iOS reports these two states around its prompt.
    await setAppState('inactive');
    await setAppState('active');

    expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
    expect(services.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('signs out if the stored lock is unreadable', async () => {
    const services = await createServicesWithPin();
    await services.secureStorage.setItem('lock', '{');
    await renderApp({ services });

    expect(await screen.findByLabelText('Phone number')).toBeVisible();
  });
});

describe('after the background', () => {
  test('stays unlocked just before 5 minutes', async () => {
    await renderUnlockedScreen('Home');
    await leaveApp(5 * MINUTE_MS - 1);

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  test.each([
    ['at 5 minutes', 5 * MINUTE_MS],
    ['if the clock was set backwards', -MINUTE_MS],
  ])('locks %s', async (_, durationMs) => {
    await renderUnlockedScreen('Home');
    await leaveApp(durationMs);

    expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
  });

  test('never locks without a PIN', async () => {
    await renderApp();
    await screen.findByText(HOME_TITLE);
    await leaveApp(60 * MINUTE_MS);

    expect(screen.getByText(HOME_TITLE)).toBeVisible();
  });

  test('covers an open sheet', async () => {
    await renderUnlockedScreen('Settings');
    await pressButton('Sign out');
    await leaveApp(6 * MINUTE_MS);

    expect(screen.getByText('Sign out?', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('covers a toast', async () => {
    await renderUnlockedScreen('Home');
    await leaveApp(6 * MINUTE_MS);
    await act(() => toast('Maya replied'));

    expect(screen.getByText('Maya replied', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('keeps typed text', async () => {
    await renderUnlockedScreen('VerifyEmail');
    await fillField('Email address', 'sam@exam');
    await leaveApp(6 * MINUTE_MS);
    await enterPin(PIN);

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('sam@exam');
  });

  test('dismisses the keyboard', async () => {
    await renderUnlockedScreen('VerifyEmail');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await leaveApp(6 * MINUTE_MS);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('consumes the back action', async () => {
      await renderUnlockedScreen('VerifyEmail');
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await leaveApp(6 * MINUTE_MS);

      const [, newestListener] = addBackListener.mock.lastCall;
      expect(newestListener()).toBe(true);
    });
  }
});

test('covers the app in the app switcher', async () => {
  await renderUnlockedScreen('Home');
  await setAppState('inactive');

  expect(screen.getByText(HOME_TITLE, { includeHiddenElements: true })).not.toBeVisible();
});

test('blocks the system snapshot while a PIN is set', async () => {
  const { services } = await renderUnlockedScreen('Home');

  expect(services.display.setSnapshotBlocked).toHaveBeenLastCalledWith(true);
});

describe('wrong PINs', () => {
  test('sign out at the fifth, across a restart', async () => {
    const { services } = await renderApp({ services: await createServicesWithPin() });
    await enterWrongPins(4);
    await screen.findByText('Wrong PIN. One more signs you out.');

    await restartApp(services);
    await enterWrongPins(1);

    await screen.findByLabelText('Phone number');
    expect(await loadSession(services.secureStorage)).toBeNull();
  });

  test('are forgotten after the correct one', async () => {
    await renderApp({ services: await createServicesWithPin() });
    await enterWrongPins(4);
    await enterPin(PIN);

    await leaveApp(6 * MINUTE_MS);
    await enterWrongPins(1);

    expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeVisible();
  });

  test('also sign out while changing the PIN', async () => {
    await renderUnlockedScreen('Settings');
    await pressButton(/Change PIN/);
    await enterWrongPins(5);

    expect(await screen.findByLabelText('Phone number')).toBeVisible();
  });
});

test('"Forgot your PIN?" signs out and deletes the PIN', async () => {
  const { services } = await renderApp({ services: await createServicesWithPin() });
  await pressButton('Forgot your PIN?');
  await pressButton('Sign out');

  await screen.findByLabelText('Phone number');
  expect(await loadLockRecord(services.secureStorage)).toBeNull();
});

describe('in Settings', () => {
  async function choosePin(pin: string, confirmation = pin) {
    await screen.findByText('Choose 4 to 6 digits');
    await enterPin(pin);
    await pressButton('Next');
    await enterPin(confirmation);
  }

  test('refuses a PIN of three digits', async () => {
    await renderScreen('Settings');
    await pressSwitch('PIN lock');
    await enterPin('123');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('saves nothing if the confirmation differs', async () => {
    const { services } = await renderScreen('Settings');
    await pressSwitch('PIN lock');
    await choosePin('1357', '1358');

    await screen.findByText('That doesn’t match. Try again.');
    expect(await loadLockRecord(services.secureStorage)).toBeNull();
  });

  test('changes the PIN to one of six digits', async () => {
    const { services } = await renderUnlockedScreen('Settings');
    await pressButton(/Change PIN/);
    await enterPin(PIN);
    await choosePin('135790');

    await restartApp(services);
    await enterPin('135790');

    expect(await screen.findByText(HOME_TITLE)).toBeVisible();
  });

  test('removes the PIN only after it is entered', async () => {
    const { services } = await renderUnlockedScreen('Settings');
    await pressSwitch('PIN lock');
    expect(await loadLockRecord(services.secureStorage)).not.toBeNull();

    await enterPin(PIN);

    expect(await loadLockRecord(services.secureStorage)).toBeNull();
  });

  test('asks for a backup PIN before enabling biometrics', async () => {
    await renderScreen('Settings');
    await pressSwitch('Face ID');
    await choosePin('1357');

    expect(await screen.findByRole('switch', { name: 'Face ID', checked: true })).toBeVisible();
  });

  test('writes nothing about the lock outside secure storage', async () => {
    await renderScreen('Settings');
    await pressSwitch('Face ID');
    await choosePin('135790');
    await advanceTime(1000);

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toMatch(/135790|pinHash|pinLength|Biometrics/);
  });
});

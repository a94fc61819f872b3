import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { useAppState } from '@/hooks/useAppState';
import { LockScreen } from '@/screens/auth/LockScreen';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  lockAppIfEnabled,
  selectIsLocked,
  selectIsLockLoaded,
  selectLockSettings,
} from '@/store/slices/lock';

import { subscribeToLockTimeout } from './autoLock';
import { initializeLock } from './thunks';

/** Covers `children` while the app is locked or in the app switcher. They stay mounted. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { display } = useServices();
  const appState = useAppState();
  const isLoaded = useAppSelector(selectIsLockLoaded);
  const isLocked = useAppSelector(selectIsLocked);
  const settings = useAppSelector(selectLockSettings);
  const hasPin = settings !== null;

  useEffect(() => {
    void dispatch(initializeLock()).then(SplashScreen.hide);
    return subscribeToLockTimeout(() => dispatch(lockAppIfEnabled()));
  }, [dispatch]);

  useEffect(() => {
    void display.setSnapshotBlocked(hasPin);
  }, [display, hasPin]);

  if (!isLoaded) {
    return null;
  }
  const isInBackground = appState === 'background';
  const isCovered = hasPin && (isLocked || isInBackground || appState === 'inactive');

  return (
    <>
      <View
        // Flattening this view while it is uncovered would reparent every native screen.
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {/* LockScreen remounts on each return from the background, and prompts again. */}
          {isLocked && !isInBackground ? (
            <BottomSheetModalProvider>
              <LockScreen settings={settings} />
            </BottomSheetModalProvider>
          ) : (
            <PrivacyCover />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});

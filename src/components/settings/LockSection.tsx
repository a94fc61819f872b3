import { type ReactNode, useState } from 'react';
import { toast } from 'sonner-native';

import { PinSheet, type PinSteps } from '@/components/lock/PinSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { useSheet } from '@/hooks/useSheet';
import { disableBiometrics, enableBiometrics, removePin } from '@/lock/thunks';
import { useBiometricsMethod } from '@/lock/useBiometricsMethod';
import { STORAGE_ERROR_MESSAGE } from '@/lock/usePinInput';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLockSettings } from '@/store/slices/lock';
import type { AppThunk } from '@/store/types';

import { SettingsRow } from './SettingsRow';

interface LockChange extends PinSteps {
  title: string;
  /** Dispatched after the PIN steps. */
  thunk?: AppThunk<Promise<void>>;
}

const PIN_CREATION: LockChange = { title: 'Create a PIN', createsPin: true };

interface Props {
  title: string;
  /** False in profile setup, where the user has only just chosen the PIN. */
  requiresCurrentPin: boolean;
}

export function LockSection({ title, requiresCurrentPin }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectLockSettings);
  const biometricsMethod = useBiometricsMethod();
  const pinSheet = useSheet();
  const [{ thunk, ...sheetContent }, setChange] = useState(PIN_CREATION);
  const currentPinLength = requiresCurrentPin ? settings?.pinLength : undefined;

  function runThunk(changeThunk: LockChange['thunk']): void {
    if (changeThunk) {
      dispatch(changeThunk).catch(() => toast.error(STORAGE_ERROR_MESSAGE));
    }
  }

  function startChange(change: LockChange): void {
    if (currentPinLength || change.createsPin) {
      setChange({ ...change, currentPinLength });
      pinSheet.open();
    } else {
      runThunk(change.thunk);
    }
  }

  function completeChange(): void {
    pinSheet.close();
    if (sheetContent.createsPin) {
      toast.success('PIN saved');
    }
    runThunk(thunk);
  }

  function togglePin(isOn: boolean): void {
    startChange(
      isOn ? PIN_CREATION : { title: 'Turn off PIN lock', createsPin: false, thunk: removePin() },
    );
  }

  function toggleBiometrics(isOn: boolean): void {
    startChange({
      title: settings ? 'Confirm it’s you' : 'First, a backup PIN',
      createsPin: !settings,
      thunk: isOn ? enableBiometrics() : disableBiometrics(),
    });
  }

  return (
    <Section title={title}>
      <ListCard>
        <SettingsRow
          icon="lock-closed-outline"
          tint="tintYellow"
          title="PIN lock"
          subtitle="After 5 minutes away"
          action={<Switch label="PIN lock" isOn={settings !== null} onChange={togglePin} />}
        />
        {biometricsMethod && (
          <SettingsRow
            icon={biometricsMethod.icon}
            tint="tintBlue"
            title={biometricsMethod.label}
            subtitle="Unlock without typing"
            action={
              <Switch
                label={biometricsMethod.label}
                isOn={settings?.isBiometricsEnabled ?? false}
                onChange={toggleBiometrics}
              />
            }
          />
        )}
        {settings && (
          <SettingsRow
            icon="keypad-outline"
            tint="tintGreen"
            title="Change PIN"
            onPress={() => startChange({ title: 'Change your PIN', createsPin: true })}
          />
        )}
      </ListCard>
      <PinSheet {...pinSheet.props} {...sheetContent} onComplete={completeChange} />
    </Section>
  );
}

import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Keypad } from '@/components/ui/Keypad';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/lock/lockStorage';
import { savePin } from '@/lock/thunks';
import { useCurrentPinInput, usePinInput } from '@/lock/usePinInput';
import { useAppDispatch } from '@/store/hooks';

import { PinDots } from './PinDots';

/** The steps of a PinSheet. At least one is required. */
export interface PinSteps {
  /** Asks for the current PIN, which has this length. */
  currentPinLength?: number;
  /** Asks for a new PIN twice, and saves it. */
  createsPin: boolean;
}

interface FlowProps extends PinSteps {
  onComplete: () => void;
}

interface Props extends SheetControlProps, FlowProps {
  title: string;
}

export function PinSheet({ isOpen, onClose, title, ...flowProps }: Props): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <PinFlow {...flowProps} />
    </Sheet>
  );
}

function PinFlow({ currentPinLength, createsPin, onComplete }: FlowProps): ReactNode {
  const [isVerified, setIsVerified] = useState(false);
  const [newPin, setNewPin] = useState<string | null>(null);

  if (currentPinLength && !isVerified) {
    return (
      <VerifyStep
        pinLength={currentPinLength}
        onCorrect={createsPin ? () => setIsVerified(true) : onComplete}
      />
    );
  }
  return newPin ? (
    <ConfirmStep newPin={newPin} onSaved={onComplete} onRestart={() => setNewPin(null)} />
  ) : (
    <ChooseStep onChoose={setNewPin} />
  );
}

function Instruction({ text }: { text: string }): ReactNode {
  return (
    <Text aria-live="polite" variant="bodyStrong" align="center">
      {text}
    </Text>
  );
}

interface VerifyProps {
  pinLength: number;
  onCorrect: () => void;
}

function VerifyStep({ pinLength, onCorrect }: VerifyProps): ReactNode {
  const { dotsProps, keypadProps } = useCurrentPinInput(pinLength, onCorrect);

  return (
    <>
      <Instruction text="Enter your current PIN" />
      <PinDots {...dotsProps} />
      <Keypad {...keypadProps} />
    </>
  );
}

function ChooseStep({ onChoose }: { onChoose: (pin: string) => void }): ReactNode {
  const [pin, setPin] = useState('');

  return (
    <>
      <Instruction text={`Choose ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`} />
      <PinDots
        dotCount={Math.max(MIN_PIN_LENGTH, pin.length)}
        filledCount={pin.length}
        error={null}
      />
      <Keypad
        onDigit={(digit) => setPin((pin + digit).slice(0, MAX_PIN_LENGTH))}
        onBackspace={() => setPin(pin.slice(0, -1))}
      />
      <Button label="Next" disabled={pin.length < MIN_PIN_LENGTH} onPress={() => onChoose(pin)} />
    </>
  );
}

interface ConfirmProps {
  newPin: string;
  onSaved: () => void;
  onRestart: () => void;
}

function ConfirmStep({ newPin, onSaved, onRestart }: ConfirmProps): ReactNode {
  const dispatch = useAppDispatch();
  const { dotsProps, keypadProps } = usePinInput(newPin.length, async (pin) => {
    if (pin !== newPin) {
      return 'That doesn’t match. Try again.';
    }
    await dispatch(savePin(pin));
    onSaved();
    return null;
  });

  return (
    <>
      <Instruction text="Enter it once more" />
      <PinDots {...dotsProps} />
      <Keypad {...keypadProps} />
      <Button label="Start over" variant="outline" onPress={onRestart} />
    </>
  );
}

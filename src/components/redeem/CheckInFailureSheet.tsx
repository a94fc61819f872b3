import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpenDirections } from '@/components/places/useOpenDirections';
import { Button } from '@/components/ui/Button';
import { IntroCard } from '@/components/ui/IntroCard';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useServices } from '@/services/ServicesContext';
import { composeEmail } from '@/services/mail';
import { useGetAppConfigQuery } from '@/store/api/config';

import { describeCheckInFailure } from './describeCheckInFailure';
import type { Gift } from './gift';
import type { CheckInFailure } from './useCheckIn';

interface Props extends SheetControlProps {
  gift: Gift;
  failure: CheckInFailure;
  isRetrying: boolean;
  onRetry: () => void;
}

export function CheckInFailureSheet({
  gift,
  failure,
  isRetrying,
  onRetry,
  ...sheetProps
}: Props): ReactNode {
  const navigation = useNavigation();
  const { openSystemSettings } = useServices();
  const openDirections = useOpenDirections(gift.place);
  const supportEmail = useGetAppConfigQuery().data?.supportEmail;
  const { icon, title, subtitle } = describeCheckInFailure(failure, gift.place.name);
  const { cause } = failure;

  function openSettings(): void {
    sheetProps.onClose();
    openSystemSettings();
  }

  function openChangePlace(): void {
    sheetProps.onClose();
    navigation.navigate('ChangePlace', { dropId: gift.id });
  }

  return (
    <Sheet title="Not checked in yet" {...sheetProps}>
      <IntroCard icon={icon} tint="tintYellow" title={title} message={subtitle} />
      {cause === 'denied' ? (
        <>
          <Button label="Open Settings" onPress={openSettings} />
          {supportEmail && (
            <Button
              label="Contact support"
              variant="outline"
              onPress={() => composeEmail(supportEmail, `Please release Drop ${gift.id}`)}
            />
          )}
        </>
      ) : (
        <Button label="Try again" icon="refresh" isLoading={isRetrying} onPress={onRetry} />
      )}
      {cause === 'imprecise' && (
        <Button label="Open Settings" variant="outline" onPress={openSettings} />
      )}
      {cause === 'tooFar' && (
        <>
          <Button label="Get directions" variant="outline" onPress={openDirections} />
          <Button
            label="Use it somewhere else"
            variant="link"
            size="small"
            onPress={openChangePlace}
          />
        </>
      )}
    </Sheet>
  );
}

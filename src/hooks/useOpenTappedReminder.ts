import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Opens Birthdays when the user taps a reminder. The route exists once `isProfileComplete`. */
export function useOpenTappedReminder(isProfileComplete: boolean): void {
  const navigation = useNavigation();
  const { reminders } = useServices();

  useEffect(() => {
    if (isProfileComplete) {
      return reminders.subscribeToTaps(() =>
        navigation.navigate('Birthdays', undefined, { pop: true }),
      );
    }
  }, [isProfileComplete, navigation, reminders]);
}

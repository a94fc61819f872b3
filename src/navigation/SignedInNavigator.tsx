import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useOpenTappedReminder } from '@/hooks/useOpenTappedReminder';
import { useReplyQueue } from '@/hooks/useReplyQueue';
import { ChangePlaceScreen } from '@/screens/activity/ChangePlaceScreen';
import { DropDetailScreen } from '@/screens/activity/DropDetailScreen';
import { DropViewerScreen } from '@/screens/activity/DropViewerScreen';
import { GiftMapScreen } from '@/screens/activity/GiftMapScreen';
import { RedeemScreen } from '@/screens/activity/RedeemScreen';
import { ThreadScreen } from '@/screens/activity/ThreadScreen';
import { ProfileLoadingScreen } from '@/screens/auth/ProfileLoadingScreen';
import { ProfileSetupScreen } from '@/screens/auth/ProfileSetupScreen';
import { AmountScreen } from '@/screens/compose/AmountScreen';
import { ComposerScreen } from '@/screens/compose/ComposerScreen';
import { PlaceScreen } from '@/screens/compose/PlaceScreen';
import { RecipientScreen } from '@/screens/compose/RecipientScreen';
import { ReviewScreen } from '@/screens/compose/ReviewScreen';
import { SendConfirmationScreen } from '@/screens/compose/SendConfirmationScreen';
import { BirthdaysScreen } from '@/screens/home/BirthdaysScreen';
import { InviteScreen } from '@/screens/invite/InviteScreen';
import { BlockedPeopleScreen } from '@/screens/settings/BlockedPeopleScreen';
import { ContactsScreen } from '@/screens/settings/ContactsScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { HelpScreen } from '@/screens/settings/HelpScreen';
import { NotificationsScreen } from '@/screens/settings/NotificationsScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { VerifyEmailScreen } from '@/screens/settings/VerifyEmailScreen';
import { AddFundsScreen } from '@/screens/wallet/AddFundsScreen';
import { BankAccountsScreen } from '@/screens/wallet/BankAccountsScreen';
import { IdentityCheckScreen } from '@/screens/wallet/IdentityCheckScreen';
import { StatementsScreen } from '@/screens/wallet/StatementsScreen';
import { WithdrawScreen } from '@/screens/wallet/WithdrawScreen';
import { ProfileContext } from '@/session/ProfileContext';
import { useGetProfileQuery } from '@/store/api/profile';

import { wrapComposeScreen } from './DraftBoundary';
import { useOpenPendingInvite } from './PendingInviteContext';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  useBackgroundSync();
  useReplyQueue();
  useLiveUpdates();
  const profileQuery = useGetProfileQuery();
  const isProfileComplete = Boolean(profileQuery.data?.displayName);
  useOpenPendingInvite(isProfileComplete);
  useOpenTappedReminder(isProfileComplete);
  if (!profileQuery.data) {
    return <ProfileLoadingScreen query={profileQuery} />;
  }

  return (
    <ProfileContext value={profileQuery.data}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenLayout={wrapComposeScreen} screenOptions={{ headerShown: false }}>
          {profileQuery.data.displayName === '' ? (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          ) : (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Recipient" component={RecipientScreen} />
              <Stack.Screen name="Place" component={PlaceScreen} />
              <Stack.Screen name="DropDetail" component={DropDetailScreen} />
              <Stack.Screen name="Thread" component={ThreadScreen} />
              <Stack.Screen
                name="DropViewer"
                component={DropViewerScreen}
                // Horizontal swipes turn the pages, so only one from the edge leaves the screen.
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="Redeem" component={RedeemScreen} />
              <Stack.Screen name="ChangePlace" component={ChangePlaceScreen} />
              <Stack.Screen name="GiftMap" component={GiftMapScreen} />
              <Stack.Screen name="Birthdays" component={BirthdaysScreen} />
              <Stack.Screen name="Amount" component={AmountScreen} />
              <Stack.Screen name="Composer" component={ComposerScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen
                name="SendConfirmation"
                component={SendConfirmationScreen}
                options={{ animation: 'none' }}
              />
              <Stack.Screen name="AddFunds" component={AddFundsScreen} />
              <Stack.Screen name="Withdraw" component={WithdrawScreen} />
              <Stack.Screen name="BankAccounts" component={BankAccountsScreen} />
              <Stack.Screen name="Statements" component={StatementsScreen} />
              <Stack.Screen name="IdentityCheck" component={IdentityCheckScreen} />
              <Stack.Screen name="Invite" component={InviteScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
              <Stack.Screen name="Notifications" component={NotificationsScreen} />
              <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
              <Stack.Screen name="Contacts" component={ContactsScreen} />
              <Stack.Screen name="Help" component={HelpScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </>
          )}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </ProfileContext>
  );
}

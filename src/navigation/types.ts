import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DropRole } from '@/store/api/generated';

export type TabParamList = {
  Home: undefined;
  Activity: { role: DropRole } | undefined;
  Wallet: undefined;
  Settings: undefined;
};

export interface ComposeParams {
  draftId: string;
  /** Set when Review opens the step, which then returns there instead of continuing. */
  returnsToReview?: boolean;
}

interface DropParams {
  dropId: string;
}

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { phone: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Recipient: ComposeParams;
  Place: ComposeParams;
  Amount: ComposeParams;
  Composer: ComposeParams;
  Review: ComposeParams;
  SendConfirmation: DropParams;

  DropDetail: DropParams;
  DropViewer: DropParams;
  Redeem: DropParams;
  ChangePlace: DropParams;
  Thread: DropParams;
  Invite: DropParams;
  GiftMap: undefined;
  Birthdays: undefined;

  AddFunds: { shortfallCents: number } | undefined;
  Withdraw: undefined;
  BankAccounts: undefined;
  Statements: undefined;
  IdentityCheck: undefined;

  Profile: undefined;
  VerifyEmail: { maskedAddress: string } | undefined;
  Notifications: undefined;
  BlockedPeople: undefined;
  Contacts: undefined;
  Help: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<keyof RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeader } from '@/components/compose/StepHeader';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { Button } from '@/components/ui/Button';
import { Keypad } from '@/components/ui/Keypad';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { AmountCard } from '@/components/wallet/AmountCard';
import { BalanceNotice } from '@/components/wallet/BalanceNotice';
import { QuickAmounts } from '@/components/wallet/QuickAmounts';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCompleteStep } from '@/navigation/composeFlow';
import type { ScreenProps } from '@/navigation/types';
import { useGetWalletQuery } from '@/store/api/wallet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type Draft, selectDraft, updateDraft } from '@/store/slices/drafts';
import { spacing } from '@/theme';
import { getShortfallCents } from '@/utils/funding';
import { appendAmountKey, formatCentsShort } from '@/utils/money';
import { getRecipientShortName } from '@/utils/recipients';
import { giftAmountField, MAX_GIFT_CENTS, MIN_GIFT_CENTS } from '@/utils/walletFields';

const QUICK_AMOUNTS_CENTS = [1500, 2500, 5000, 10_000];

function formatCaption(draft: Draft | undefined): string {
  const subject = draft?.recipient ? `For ${getRecipientShortName(draft.recipient)}` : 'Your gift';
  return draft?.place ? `${subject} at ${draft.place.name}` : subject;
}

export function AmountScreen({ route, navigation }: ScreenProps<'Amount'>): ReactNode {
  const { draftId, returnsToReview } = route.params;
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactScreen();
  const completeStep = useCompleteStep(route.params, 'Composer');
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const amount = useAmountInput(giftAmountField, draft?.amountCents);
  // The next key replaces a saved or quick amount instead of extending it.
  const [presetText, setPresetText] = useState(amount.text);

  const walletQuery = useGetWalletQuery();
  // A balance that can be neither confirmed nor topped up must not block composing.
  const isWalletReachable = useIsOnline() && !walletQuery.isError;
  const wallet = isWalletReachable ? walletQuery.data : undefined;
  const shortfallCents = wallet && amount.cents ? getShortfallCents(wallet, amount.cents) : 0;

  function selectPreset(text: string): void {
    amount.setText(text);
    setPresetText(text);
  }

  function editText(text: string): void {
    amount.setText(text);
    setPresetText('');
  }

  function pressKey(key: string): void {
    editText(appendAmountKey(amount.text === presetText ? '' : amount.text, key));
  }

  function openAddFunds(): void {
    dispatch(updateDraft(draftId, { amountCents: amount.cents }));
    navigation.navigate('AddFunds', { shortfallCents });
  }

  const button =
    shortfallCents > 0 ? (
      <Button label="Add funds" onPress={openAddFunds} />
    ) : (
      <Button
        label={returnsToReview ? 'Save' : 'Continue'}
        onPress={amount.handleSubmit(() => completeStep({ amountCents: amount.cents }))}
      />
    );

  return (
    <Screen header={<StepHeader step="Amount" title="How much?" />} footer={button}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <AmountCard
          {...amount.props}
          caption={formatCaption(draft)}
          hint={`Between ${formatCentsShort(MIN_GIFT_CENTS)} and ${formatCentsShort(MAX_GIFT_CENTS)}`}
          tint="tintGreen"
          isSystemKeyboardHidden
        />
        <QuickAmounts
          amountsCents={QUICK_AMOUNTS_CENTS}
          text={amount.text}
          onSelect={selectPreset}
        />
        {wallet && <BalanceNotice wallet={wallet} amountCents={amount.cents} />}
        {!wallet && isWalletReachable && <RowsSkeleton rowCount={1} />}
        {!isWalletReachable && (
          <Notice
            icon="cloud-offline-outline"
            title="Balance unavailable"
            subtitle="We’ll check when you send."
          />
        )}
        <View style={styles.keypad}>
          <Keypad
            onDigit={pressKey}
            onBackspace={() => editText(amount.text.slice(0, -1))}
            extraKey={{ label: 'Decimal point', symbol: '.', onPress: () => pressKey('.') }}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  compactContent: { gap: 2, marginBottom: -spacing.lg },
  keypad: { flexGrow: 1, justifyContent: 'flex-end' },
});

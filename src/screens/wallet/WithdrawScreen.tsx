import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { IdentityNotice } from '@/components/identity/IdentityNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { AmountCard } from '@/components/wallet/AmountCard';
import {
  createBankOption,
  type MethodOption,
  MethodPicker,
} from '@/components/wallet/MethodPicker';
import { NegativeBalanceNotice } from '@/components/wallet/NegativeBalanceNotice';
import { QuickAmounts } from '@/components/wallet/QuickAmounts';
import { TransferConfirmationSheet } from '@/components/wallet/TransferConfirmationSheet';
import { TransferReceipt } from '@/components/wallet/TransferReceipt';
import { type WalletData, WalletDataLoader } from '@/components/wallet/WalletDataLoader';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useLinkBank } from '@/hooks/useLinkBank';
import { useSheet } from '@/hooks/useSheet';
import { useTransfer } from '@/hooks/useTransfer';
import { useCreateWithdrawalMutation } from '@/store/api/wallet';
import { formatCents, formatCentsShort } from '@/utils/money';
import { createWithdrawalAmountField } from '@/utils/walletFields';

const QUICK_AMOUNTS_CENTS = [2500, 5000, 10_000];

const MANUAL_OPTION: MethodOption = {
  id: 'manual',
  title: 'No US bank',
  subtitle: 'Our support team contacts you to arrange a payout',
  icon: 'earth-outline',
  tint: 'tintYellow',
};

export function WithdrawScreen(): ReactNode {
  return (
    <WalletDataLoader title="Withdraw">{(data) => <WithdrawForm {...data} />}</WalletDataLoader>
  );
}

function WithdrawForm({ wallet, bankLinks }: WalletData): ReactNode {
  const { balanceCents } = wallet;
  const navigation = useNavigation();
  const confirmationSheet = useSheet();
  const amount = useAmountInput(createWithdrawalAmountField(balanceCents));
  // Fixed when the sheet opens: the debit lowers the balance, which can invalidate `amount`.
  const [amountCents, setAmountCents] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const bankLinking = useLinkBank((bankLink) => setSelectedId(bankLink.id));

  const bankOptions = bankLinks.map((bankLink) =>
    createBankOption(bankLink, 'Arrives in 1–3 business days'),
  );
  const options = [...bankOptions, MANUAL_OPTION];
  const method = options.find(({ id }) => id === selectedId) ?? bankOptions[0];

  const [createWithdrawal] = useCreateWithdrawalMutation();
  const withdrawal = useTransfer((id, legalName: string) => {
    const destination = method?.bankLinkId
      ? ({ method: 'bank', bankLinkId: method.bankLinkId } as const)
      : ({ method: 'manual' } as const);
    return createWithdrawal({ body: { id, amountCents, legalName, ...destination } }).unwrap();
  });

  function openConfirmation(): void {
    setAmountCents(amount.cents);
    confirmationSheet.open();
  }

  function returnToForm(): void {
    confirmationSheet.close();
    withdrawal.clearResult();
  }

  if (withdrawal.result) {
    return (
      <TransferReceipt
        transfer={withdrawal.result}
        balanceCents={balanceCents}
        onTryAgain={returnToForm}
      />
    );
  }

  const header = <Header overline={`Balance ${formatCents(balanceCents)}`} title="Withdraw" />;
  if (balanceCents <= 0 && !confirmationSheet.props.isOpen) {
    return (
      <Screen header={header}>
        <NegativeBalanceNotice balanceCents={balanceCents} />
        <EmptyState
          icon="wallet-outline"
          title="Nothing to withdraw"
          message="Gifts you redeem land in your wallet, ready to move to your bank."
          action={<Button label="Go back" variant="outline" onPress={navigation.goBack} />}
        />
      </Screen>
    );
  }

  const footer = method ? (
    <>
      {!confirmationSheet.props.isOpen && <RequestError error={withdrawal.error} />}
      <Button
        isLoading={withdrawal.isRunning}
        label={amount.cents ? `Withdraw ${formatCents(amount.cents)}` : 'Withdraw'}
        onPress={amount.handleSubmit(openConfirmation)}
      />
    </>
  ) : (
    <Button label="Link bank" isLoading={bankLinking.isRunning} onPress={bankLinking.run} />
  );

  return (
    <Screen header={header} footer={footer}>
      <AmountCard {...amount.props} caption="Out of your wallet" hint="No fee" tint="tintBlue" />
      <QuickAmounts
        amountsCents={[
          ...QUICK_AMOUNTS_CENTS.filter((cents) => cents < balanceCents),
          balanceCents,
        ]}
        formatLabel={(cents) => (cents === balanceCents ? 'All' : formatCentsShort(cents))}
        text={amount.text}
        onSelect={amount.setText}
      />
      <IdentityNotice reason="Needed once, before you withdraw" />
      <MethodPicker
        title="Send to"
        options={options}
        selectedId={method?.id}
        onSelect={setSelectedId}
        bankLinking={bankLinking}
      />
      {method && (
        <TransferConfirmationSheet
          {...confirmationSheet.props}
          title={`Withdraw ${formatCents(amountCents)}`}
          method={method}
          defaultLegalName={wallet.legalName}
          isLoading={withdrawal.isRunning}
          error={withdrawal.error}
          onConfirm={withdrawal.run}
        />
      )}
    </Screen>
  );
}

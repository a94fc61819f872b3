import { type ReactNode, useState } from 'react';

import { IdentityNotice } from '@/components/identity/IdentityNotice';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { RequestError } from '@/components/ui/RequestError';
import { Screen } from '@/components/ui/Screen';
import { AmountCard } from '@/components/wallet/AmountCard';
import {
  createBankOption,
  type MethodOption,
  MethodPicker,
} from '@/components/wallet/MethodPicker';
import { QuickAmounts } from '@/components/wallet/QuickAmounts';
import { TransferConfirmationSheet } from '@/components/wallet/TransferConfirmationSheet';
import { TransferReceipt } from '@/components/wallet/TransferReceipt';
import { type WalletData, WalletDataLoader } from '@/components/wallet/WalletDataLoader';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useLinkBank } from '@/hooks/useLinkBank';
import { useSheet } from '@/hooks/useSheet';
import { useTopup } from '@/hooks/useTopup';
import type { ScreenProps } from '@/navigation/types';
import { isRetryableError } from '@/store/api/errors';
import { getShortfallCents } from '@/utils/funding';
import { formatCents, formatCentsShort } from '@/utils/money';
import { transferAmountField } from '@/utils/walletFields';

const QUICK_AMOUNTS_CENTS = [2500, 5000, 10_000, 20_000];

const CARD_OPTION: MethodOption = {
  id: 'card',
  title: 'Debit or credit card',
  subtitle: 'Spend it right away',
  icon: 'card-outline',
  tint: 'tintBlue',
};

export function AddFundsScreen({ route }: ScreenProps<'AddFunds'>): ReactNode {
  return (
    <WalletDataLoader title="Add funds">
      {(data) => <AddFundsForm {...data} shortfallCents={route.params?.shortfallCents} />}
    </WalletDataLoader>
  );
}

interface FormProps extends WalletData {
  /** Set when a draft needs the money. */
  shortfallCents: number | undefined;
}

function AddFundsForm({ wallet, bankLinks, shortfallCents }: FormProps): ReactNode {
  const { balanceCents, fundingMethods, topupLimit } = wallet;
  const topup = useTopup();
  const confirmationSheet = useSheet();
  const amount = useAmountInput(
    transferAmountField,
    shortfallCents ?? getShortfallCents(wallet, 0),
  );
  const [selectedId, setSelectedId] = useState<string>();
  const bankLinking = useLinkBank((bankLink) => setSelectedId(bankLink.id));

  const supportsBanks = fundingMethods.includes('bank');
  const bankOptions = bankLinks.map((bankLink) =>
    createBankOption(bankLink, 'Spend it in 3–6 business days'),
  );
  const options = [
    ...(fundingMethods.includes('card') ? [CARD_OPTION] : []),
    ...(supportsBanks ? bankOptions : []),
  ];
  const method = options.find(({ id }) => id === selectedId) ?? options[0];

  function submitTopup(): void {
    if (method?.bankLinkId) {
      confirmationSheet.open();
    } else {
      void topup.run({ amountCents: amount.cents });
    }
  }

  function returnToForm(): void {
    confirmationSheet.close();
    topup.clearResult();
  }

  if (topup.result) {
    return (
      <TransferReceipt
        transfer={topup.result}
        balanceCents={balanceCents}
        doneLabel={shortfallCents ? 'Back to your Drop' : 'Done'}
        onTryAgain={returnToForm}
      />
    );
  }

  const actionLabel = amount.cents ? `Add ${formatCents(amount.cents)}` : 'Add funds';
  const footer = method ? (
    <>
      {!confirmationSheet.props.isOpen && <RequestError error={topup.error} />}
      <Button
        label={isRetryableError(topup.error) ? 'Retry' : actionLabel}
        isLoading={topup.isRunning}
        onPress={amount.handleSubmit(submitTopup)}
      />
    </>
  ) : (
    <Button label="Link bank" isLoading={bankLinking.isRunning} onPress={bankLinking.run} />
  );

  return (
    <Screen
      header={<Header overline={`Balance ${formatCents(balanceCents)}`} title="Add funds" />}
      footer={footer}
    >
      <AmountCard
        {...amount.props}
        caption={shortfallCents ? 'To cover your Drop' : 'Into your wallet'}
        hint={`${formatCentsShort(topupLimit.remainingCents)} left of your daily limit`}
        tint="tintIndigo"
      />
      <QuickAmounts
        amountsCents={QUICK_AMOUNTS_CENTS}
        text={amount.text}
        onSelect={amount.setText}
      />
      {/* An open card page already counts against the limit. */}
      {amount.cents > topupLimit.remainingCents && !topup.isRunning && (
        <IdentityNotice
          reason={`Needed to add over ${formatCentsShort(topupLimit.limitCents)} a day`}
        />
      )}
      <MethodPicker
        title="Pay with"
        options={options}
        selectedId={method?.id}
        onSelect={setSelectedId}
        bankLinking={supportsBanks ? bankLinking : undefined}
      />
      {method && (
        <TransferConfirmationSheet
          {...confirmationSheet.props}
          title={actionLabel}
          method={method}
          defaultLegalName={wallet.legalName}
          debitConsentText={wallet.debitConsentText}
          isLoading={topup.isRunning}
          error={topup.error}
          onConfirm={(legalName) =>
            topup.run({ amountCents: amount.cents, debit: { bankLinkId: method.id, legalName } })
          }
        />
      )}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/hooks/useSheet';
import type { BankLinkPublic } from '@/store/api/generated';
import { useRemoveBankLinkMutation } from '@/store/api/wallet';
import { formatAccountName, formatBankName } from '@/utils/transfers';

export function BankRow({ bankLink }: { bankLink: BankLinkPublic }): ReactNode {
  const removalSheet = useSheet();
  const [removeBankLink, { isLoading, error }] = useRemoveBankLinkMutation();
  const bankName = formatBankName(bankLink);

  async function confirmRemoval(): Promise<void> {
    const result = await removeBankLink({ bankLinkId: bankLink.id });
    if (!result.error) {
      removalSheet.close();
      toast.success(`${bankLink.institutionName} was removed`);
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="business-outline" tint="tintGreen" tiltDegrees={-3} />}
        title={bankLink.institutionName}
        subtitle={formatAccountName(bankLink)}
        action={
          <IconButton
            icon="trash-outline"
            label={`Remove ${bankName}`}
            onPress={removalSheet.open}
          />
        }
      />
      <ConfirmationSheet
        {...removalSheet.props}
        title="Remove this bank?"
        message={`Pinpost will lose access to ${bankName}. Your balance stays in your wallet, and you can link it again at any time.`}
        confirmLabel="Remove bank"
        dismissLabel="Keep it"
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={confirmRemoval}
      />
    </>
  );
}

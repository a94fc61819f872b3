import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { Button } from '@/components/ui/Button';
import { useSheet } from '@/hooks/useSheet';
import { useCancelDropMutation } from '@/store/api/drops';
import type { DropDetail } from '@/store/api/generated';
import { formatCents } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';

interface Props {
  drop: DropDetail;
}

export function CancelDropButton({ drop }: Props): ReactNode {
  const sheet = useSheet();
  const [cancelDrop, { isLoading, error }] = useCancelDropMutation();
  const amount = formatCents(drop.amountCents ?? 0);

  return (
    <>
      <Button label={`Cancel and refund ${amount}`} variant="outline" onPress={sheet.open} />
      <ConfirmationSheet
        {...sheet.props}
        title="Cancel this Drop?"
        message={`${getCounterpartName(drop)} won’t be able to open it, and ${amount} goes back to your wallet.`}
        confirmLabel="Cancel the Drop"
        dismissLabel="Keep it"
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={() => cancelDrop({ dropId: drop.id })}
      />
    </>
  );
}

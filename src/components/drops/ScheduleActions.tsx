import type { ReactNode } from 'react';

import { DeliveryTimeSheet } from '@/components/delivery/DeliveryTimeSheet';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/hooks/useSheet';
import { useDeliverDropNowMutation, useRescheduleDropMutation } from '@/store/api/drops';
import type { DropDetail, RescheduleRequest } from '@/store/api/generated';
import { getCounterpartName } from '@/utils/recipients';

interface Props {
  drop: DropDetail;
}

export function ScheduleActions({ drop }: Props): ReactNode {
  const rescheduleSheet = useSheet();
  const deliverySheet = useSheet();
  const [rescheduleDrop, rescheduleStatus] = useRescheduleDropMutation();
  const [deliverDropNow, deliveryStatus] = useDeliverDropNowMutation();

  async function confirmNewTime(rescheduleRequest: RescheduleRequest): Promise<void> {
    const { error } = await rescheduleDrop({ dropId: drop.id, rescheduleRequest });
    if (!error) {
      rescheduleSheet.close();
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-outline" tint="tintBlue" />}
          title="Reschedule"
          onPress={rescheduleSheet.open}
        />
        <ListRow
          leading={<IconTile icon="paper-plane-outline" tint="tintYellow" />}
          title="Deliver now"
          onPress={deliverySheet.open}
        />
      </ListCard>
      <DeliveryTimeSheet
        {...rescheduleSheet.props}
        delivery={drop}
        placeTimeZone={drop.place?.timeZone}
        isLoading={rescheduleStatus.isLoading}
        error={rescheduleStatus.error}
        onConfirm={confirmNewTime}
      />
      <ConfirmationSheet
        {...deliverySheet.props}
        title="Can’t wait?"
        message={`${getCounterpartName(drop)} gets this Drop straight away.`}
        confirmLabel="Deliver it now"
        isLoading={deliveryStatus.isLoading}
        error={deliveryStatus.error}
        onConfirm={() => deliverDropNow({ dropId: drop.id })}
      />
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chevron } from '@/components/ui/Chevron';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RequestError } from '@/components/ui/RequestError';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/hooks/useSheet';
import { useServices } from '@/services/ServicesContext';
import type { RescheduleRequest } from '@/store/api/generated';
import {
  type DeliveryFields,
  formatInTimeZone,
  formatLocalTime,
  getDeliveryDateRange,
  getInitialDeliveryTime,
  validateDeliveryTime,
} from '@/utils/deliveryTime';
import {
  formatTimeZone,
  getDeviceTimeZone,
  getLocalDateTime,
  type ResolvedTime,
  resolveLocalDateTime,
  resolveTimeZone,
} from '@/utils/timeZones';

import { TimeZoneSheet } from './TimeZoneSheet';

interface FormProps {
  /** The current choice, read each time the sheet opens. */
  delivery: DeliveryFields;
  /** The zone to start in if `delivery` has none. */
  placeTimeZone: string | undefined;
  /** Does not close the sheet. */
  onConfirm: (delivery: RescheduleRequest) => void;
  /** Adds a button that removes the current delivery time. */
  onClear?: () => void;
  isLoading?: boolean;
  /** The error of the request that `onConfirm` made. */
  error?: unknown;
}

export function DeliveryTimeSheet({
  isOpen,
  onClose,
  ...formProps
}: FormProps & SheetControlProps): ReactNode {
  return (
    <Sheet title="Pick the moment" isOpen={isOpen} onClose={onClose}>
      <DeliveryTimeForm {...formProps} />
    </Sheet>
  );
}

function DeliveryTimeForm({
  delivery,
  placeTimeZone,
  onConfirm,
  onClear,
  isLoading,
  error,
}: FormProps): ReactNode {
  const { DateTimeInput } = useServices();
  const timeZoneSheet = useSheet();
  const [timeZone, setTimeZone] = useState(() =>
    resolveTimeZone(delivery.deliverTimeZone ?? placeTimeZone),
  );
  const [{ date, time }, setDateTime] = useState(() =>
    getInitialDeliveryTime(delivery.deliverAt, timeZone),
  );
  const resolvedTime = resolveLocalDateTime({ date, time }, timeZone);
  const validationMessage = validateDeliveryTime(resolvedTime.timestamp);

  function confirmTime(): void {
    const deliverAt = new Date(resolvedTime.timestamp).toISOString();
    onConfirm({ deliverAt, deliverTimeZone: timeZone });
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-outline" tint="tintBlue" />}
          title="Day"
          action={
            <DateTimeInput
              mode="date"
              label="Delivery day"
              value={date}
              {...getDeliveryDateRange(timeZone)}
              onChange={(newDate) => setDateTime({ date: newDate, time })}
            />
          }
        />
        <ListRow
          leading={<IconTile icon="time-outline" tint="tintYellow" />}
          title="Time"
          action={
            <DateTimeInput
              mode="time"
              label="Delivery time"
              value={time}
              onChange={(newTime) => setDateTime({ date, time: newTime })}
            />
          }
        />
        <ListRow
          leading={<IconTile icon="earth-outline" tint="tintGreen" />}
          title="Time zone"
          subtitle={formatTimeZone(timeZone)}
          trailing={<Chevron />}
          onPress={timeZoneSheet.open}
        />
      </ListCard>
      <TransitionNotice {...resolvedTime} timeZone={timeZone} />
      {!validationMessage && timeZone !== getDeviceTimeZone() && (
        <Text variant="secondary" align="center">
          That’s {formatInTimeZone(resolvedTime.timestamp, getDeviceTimeZone())} for you.
        </Text>
      )}
      <ErrorText message={validationMessage} align="center" />
      <RequestError error={error} />
      <Button
        label="Set delivery time"
        disabled={validationMessage !== null}
        isLoading={isLoading}
        onPress={confirmTime}
      />
      {onClear && delivery.deliverAt !== null && (
        <Button label="Deliver now instead" variant="outline" onPress={onClear} />
      )}
      <TimeZoneSheet
        {...timeZoneSheet.props}
        selectedTimeZone={timeZone}
        placeTimeZone={placeTimeZone}
        onSelect={setTimeZone}
      />
    </>
  );
}

function TransitionNotice({
  timestamp,
  transition,
  timeZone,
}: ResolvedTime & { timeZone: string }): ReactNode {
  if (!transition) {
    return null;
  }
  const time = formatLocalTime(getLocalDateTime(timestamp, timeZone).time);
  return (
    <Notice
      icon="moon-outline"
      title="The clocks change that night"
      subtitle={
        transition === 'skipped'
          ? `They skip that time, so it arrives at ${time}.`
          : `It’s ${time} twice. Your Drop arrives the first time.`
      }
    />
  );
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { literal, object, string, trim } from 'zod/mini';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { RequestError } from '@/components/ui/RequestError';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReportReason } from '@/store/api/generated';
import { useCreateReportMutation } from '@/store/api/safety';
import { spacing } from '@/theme';
import { limitCodePoints } from '@/utils/formFields';

const MAX_DETAILS_LENGTH = 1000;

const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or threats',
  scam: 'A scam or fraud',
  inappropriate: 'Offensive content',
  spam: 'Spam',
  other: 'Something else',
};
const REASONS = Object.keys(REASON_LABELS) as ReportReason[];

const reportSchema = object({
  reason: literal(REASONS, 'Choose a reason.'),
  details: string().check(trim(), limitCodePoints(MAX_DETAILS_LENGTH)),
});

interface Props {
  dropId: string;
  replyId?: string;
  onSent: () => void;
}

export function ReportForm({ dropId, replyId, onSent }: Props): ReactNode {
  // One id for every attempt, so that a retry creates no second report.
  const [id] = useState(randomUUID);
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  const submitReport = handleSubmit(async ({ reason, details }) => {
    const result = await createReport({
      reportCreate: { id, dropId, replyId, reason, details: details || null },
    });
    if (!result.error) {
      onSent();
    }
  });

  return (
    <>
      <Text color="textSecondary">What’s the problem? Only our support team sees this.</Text>
      <View role="radiogroup" aria-label="Reason">
        <ListCard>
          {REASONS.map((reason) => (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={reason === field.value}
              onPress={() => field.onChange(reason)}
              style={styles.reason}
            >
              <Icon name={reason === field.value ? 'radio-button-on' : 'radio-button-off'} />
              <Text variant={reason === field.value ? 'bodyStrong' : 'body'} style={styles.label}>
                {REASON_LABELS[reason]}
              </Text>
            </Touchable>
          ))}
        </ListCard>
      </View>
      <ErrorText message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="details"
        label="Anything to add? (optional)"
        multiline
      />
      <RequestError error={error} />
      <Button label="Send report" isLoading={isLoading} onPress={submitReport} />
    </>
  );
}

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});

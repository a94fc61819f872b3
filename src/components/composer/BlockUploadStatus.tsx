import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpload } from '@/hooks/useUpload';
import { useAppDispatch } from '@/store/hooks';
import { retryUpload } from '@/store/slices/uploads';
import { createStyles, radii, spacing } from '@/theme';
import { formatPercent } from '@/utils/text';

import { ProgressBar } from './ProgressBar';

interface Props {
  mediaId: string;
  /** Offered in place of Retry when the file itself was refused. */
  onReplace: () => void;
}

export function BlockUploadStatus({ mediaId, onReplace }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { state, progress, failureMessage, canRetry } = useUpload(mediaId);

  if (state === 'done') {
    return null;
  }
  if (state === 'failed') {
    return (
      <View style={styles.failure}>
        <View style={styles.failureMessage}>
          <ErrorText message={failureMessage} />
        </View>
        <Button
          label={canRetry ? 'Retry' : 'Replace'}
          variant="outline"
          size="small"
          onPress={canRetry ? () => dispatch(retryUpload(mediaId)) : onReplace}
        />
      </View>
    );
  }

  const label = isOnline ? `Uploading ${formatPercent(progress)}` : 'Uploads when you’re online';
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      {isOnline ? (
        <ProgressBar progress={progress} style={styles.bar} />
      ) : (
        <Icon name="cloud-offline-outline" size={14} />
      )}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => {
  const panel = {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  } as const;

  return {
    progress: {
      ...panel,
      position: 'absolute',
      zIndex: 1,
      bottom: -10,
      alignSelf: 'center',
      paddingHorizontal: 10,
      paddingVertical: 2,
      pointerEvents: 'none',
    },
    bar: { width: 48 },
    failure: { ...panel, marginBottom: spacing.sm, padding: 10, paddingRight: spacing.lg },
    failureMessage: { flex: 1 },
  };
});

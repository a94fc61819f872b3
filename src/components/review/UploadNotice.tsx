import type { ReactNode } from 'react';

import { BLOCK_ICONS, BLOCK_LABELS } from '@/components/card/cardContent';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpload } from '@/hooks/useUpload';
import { useAppDispatch } from '@/store/hooks';
import { retryUpload, type Upload } from '@/store/slices/uploads';
import { formatPercent } from '@/utils/text';

interface Props {
  upload: Upload;
  onEditCard: () => void;
}

export function UploadNotice({ upload: { id, kind }, onEditCard }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { progress, failureMessage, canRetry } = useUpload(id);

  if (!failureMessage) {
    return (
      <Notice
        icon={BLOCK_ICONS[kind]}
        tint="tintBlue"
        title={BLOCK_LABELS[kind]}
        subtitle={
          isOnline ? `Uploading · ${formatPercent(progress)}` : 'Uploads when you’re back online'
        }
      />
    );
  }

  const buttonProps = canRetry
    ? { label: 'Retry', onPress: () => dispatch(retryUpload(id)) }
    : { label: 'Edit', onPress: onEditCard };
  return (
    <Notice
      icon="alert-circle-outline"
      tint="tintOrange"
      title={`${BLOCK_LABELS[kind]} didn’t upload`}
      subtitle={failureMessage}
      action={<Button variant="outline" size="small" {...buttonProps} />}
    />
  );
}

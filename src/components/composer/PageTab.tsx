import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageThumbnail } from '@/components/card/PageThumbnail';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/store/hooks';
import type { DraftPage } from '@/store/slices/drafts';
import { selectUpload, selectUploadProgress, type Upload } from '@/store/slices/uploads';
import type { RootState } from '@/store/types';
import { createStyles, lightTheme, ThemeContext } from '@/theme';
import { listMediaIds } from '@/utils/pageContent';

import { ProgressBar } from './ProgressBar';

function selectPageUploads(state: RootState, page: DraftPage): Upload[] {
  return listMediaIds([page]).flatMap((mediaId) => selectUpload(state, mediaId) ?? []);
}

/** Returns the mean progress of the page's uploads, or null once all are done. */
function selectPageProgress(state: RootState, page: DraftPage): number | null {
  const uploads = selectPageUploads(state, page);
  const remainders = uploads
    .filter((upload) => upload.state !== 'done')
    .map((upload) => 1 - selectUploadProgress(state, upload.id));
  if (remainders.length === 0) {
    return null;
  }
  return 1 - remainders.reduce((sum, remainder) => sum + remainder) / uploads.length;
}

interface Props {
  page: DraftPage;
  index: number;
  width: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

export const PageTab = memo(function PageTab({
  page,
  index,
  width,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const progress = useAppSelector((state) => selectPageProgress(state, page));
  const hasFailure = useAppSelector((state) =>
    selectPageUploads(state, page).some((upload) => upload.failureCode),
  );

  return (
    <Touchable
      role="tab"
      aria-label={`Page ${index + 1}${hasFailure ? ', upload failed' : ''}`}
      aria-selected={isSelected}
      aria-busy={progress !== null && !hasFailure}
      onPress={() => onSelect(index)}
      style={isSelected && styles.selected}
    >
      {isSelected && <View style={styles.ring} />}
      <PageThumbnail page={page} width={width} />
      <ThemeContext value={lightTheme}>
        {hasFailure ? (
          <IconTile icon="alert" tint="tintYellow" size={22} style={styles.failure} />
        ) : (
          progress !== null && <ProgressBar progress={progress} style={styles.progress} />
        )}
      </ThemeContext>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  selected: { transform: [{ rotate: '-3deg' }] },
  ring: { position: 'absolute', inset: -2, borderRadius: 10, backgroundColor: colors.outline },
  progress: { position: 'absolute', left: 6, right: 6, bottom: 6 },
  failure: { position: 'absolute', right: 3, bottom: 3 },
}));

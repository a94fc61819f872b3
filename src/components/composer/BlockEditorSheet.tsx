import type { ReactNode } from 'react';

import { AudioRecorderSheet } from '@/components/capture/AudioRecorderSheet';
import { MediaCaptureSheet } from '@/components/capture/MediaCaptureSheet';
import { getPaperFill } from '@/components/card/paper';
import { DrawingSheet } from '@/components/drawing/DrawingSheet';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/store/hooks';
import type { DraftBlock } from '@/store/slices/drafts';
import type { LocalMedia } from '@/store/slices/uploads';
import { enqueueUpload } from '@/store/uploads/thunks';

import { GifSheet } from './GifSheet';
import { TextEditorSheet } from './TextEditorSheet';
import type { CardEditor } from './useCardEditor';

interface Props extends SheetControlProps {
  /** A block of the selected page, or a new one that is appended once it has content. */
  block: DraftBlock;
  editor: CardEditor;
}

export function BlockEditorSheet({ block, editor, ...sheetProps }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const paperFill = getPaperFill(editor.page.paperColor);
  const captureProps = { ...sheetProps, onCapture: saveMedia };

  async function saveMedia(media: LocalMedia): Promise<void> {
    editor.saveBlock({ ...block, mediaId: await dispatch(enqueueUpload(media)) });
  }

  function clearText(): void {
    if (block.prompt) {
      editor.saveBlock({ ...block, text: null });
    } else {
      editor.removeBlock(block.id);
    }
  }

  switch (block.type) {
    case 'text':
      return (
        <TextEditorSheet
          {...sheetProps}
          block={block}
          paperFill={paperFill}
          onSave={editor.saveBlock}
          onClear={clearText}
        />
      );
    case 'photo':
    case 'video':
      return <MediaCaptureSheet {...captureProps} kind={block.type} />;
    case 'audio':
      return <AudioRecorderSheet {...captureProps} />;
    case 'drawing':
      return <DrawingSheet {...captureProps} paperFill={paperFill} baseMediaId={block.mediaId} />;
    case 'gif':
      return <GifSheet {...captureProps} />;
  }
}

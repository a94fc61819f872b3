import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { toast } from 'sonner-native';

import { AddBlockToolbar } from '@/components/composer/AddBlockToolbar';
import { BlockEditorSheet } from '@/components/composer/BlockEditorSheet';
import { EditablePage } from '@/components/composer/EditablePage';
import { EmptyPage } from '@/components/composer/EmptyPage';
import { PageOptions } from '@/components/composer/PageOptions';
import { PageStrip } from '@/components/composer/PageStrip';
import { SelectionToolbar } from '@/components/composer/SelectionToolbar';
import { TemplatePicker } from '@/components/composer/TemplatePicker';
import { UndoBar } from '@/components/composer/UndoBar';
import { useCardEditor } from '@/components/composer/useCardEditor';
import { useSaveStatus } from '@/components/composer/useSaveStatus';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSheet } from '@/hooks/useSheet';
import { getFirstIncompleteStep } from '@/navigation/composeFlow';
import type { ScreenProps } from '@/navigation/types';
import type { BlockType } from '@/store/api/generated';
import { useAppSelector } from '@/store/hooks';
import { type Draft, type DraftBlock, selectDraft } from '@/store/slices/drafts';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { hasContent } from '@/utils/pageContent';
import { createBlock } from '@/utils/pageEditing';

const MIN_WIDTH_FOR_FULL_TITLE = 360;

interface BlockEdit {
  /** Differs for each opening, so that an editor never starts with the state of the last one. */
  key: number;
  block: DraftBlock;
  isOpen: boolean;
}

export function ComposerScreen({ navigation, route }: ScreenProps<'Composer'>): ReactNode {
  const { draftId, returnsToReview } = route.params;
  const draft = useAppSelector((state) => selectDraft(state, draftId));

  function openNextStep(content: Draft): void {
    const step = getFirstIncompleteStep(content);
    if (!hasContent(content.pages)) {
      toast('Your card is still blank. Add a few words or a photo first.');
    } else if (returnsToReview) {
      navigation.goBack();
    } else {
      navigation.navigate(step === 'Composer' ? 'Review' : step, { draftId }, { pop: true });
    }
  }

  return draft && <Composer draft={draft} onPreview={() => openNextStep(draft)} />;
}

function Composer({ draft, onPreview }: { draft: Draft; onPreview: () => void }): ReactNode {
  const editor = useCardEditor(draft);
  const saveStatus = useSaveStatus(draft);
  const { width } = useWindowDimensions();
  const templateSheet = useSheet();
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);
  const [blockEdit, setBlockEdit] = useState<BlockEdit | null>(null);
  const { page } = editor;
  const selectedBlock = page.blocks.find(({ id }) => id === selectedBlockId);

  const editBlock = useCallback((block: DraftBlock) => {
    setSelectedBlockId(null);
    setBlockEdit((previous) => ({ key: (previous?.key ?? 0) + 1, block, isOpen: true }));
  }, []);

  function addBlock(type: BlockType): void {
    const block = createBlock(type, page);
    if (editor.checkBlockFits(block)) {
      editBlock(block);
    }
  }

  function closeBlockEditor(): void {
    Keyboard.dismiss();
    setBlockEdit((current) => current && { ...current, isOpen: false });
  }

  return (
    <Screen
      layout="list"
      header={
        <Header
          overline={saveStatus}
          title={width < MIN_WIDTH_FOR_FULL_TITLE ? 'Your card' : 'Make the card'}
          trailing={<Button label="Preview" size="small" onPress={onPreview} />}
        />
      }
      footer={
        selectedBlock ? (
          <SelectionToolbar
            block={selectedBlock}
            editor={editor}
            onEdit={editBlock}
            onDeselect={() => setSelectedBlockId(null)}
          />
        ) : (
          <AddBlockToolbar onAdd={addBlock} />
        )
      }
    >
      <View style={styles.content}>
        <EditablePage
          key={page.id}
          page={page}
          selectedBlockId={selectedBlockId}
          onSelectBlock={setSelectedBlockId}
          onEditBlock={editBlock}
        >
          {page.blocks.length === 0 && (
            <EmptyPage
              isFirstPage={editor.pageIndex === 0}
              onWrite={() => addBlock('text')}
              onAddPhoto={() => addBlock('photo')}
              onUseTemplate={templateSheet.open}
            />
          )}
        </EditablePage>
        <PageOptions editor={editor} />
        <PageStrip editor={editor} onUseTemplate={templateSheet.open} />
        {editor.lastRemoval && (
          <UndoBar removal={editor.lastRemoval} onDismiss={editor.clearLastRemoval} />
        )}
      </View>
      <TemplatePicker {...templateSheet.props} draft={draft} editor={editor} />
      {blockEdit && (
        <BlockEditorSheet
          key={blockEdit.key}
          block={blockEdit.block}
          editor={editor}
          isOpen={blockEdit.isOpen}
          onClose={closeBlockEditor}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
});

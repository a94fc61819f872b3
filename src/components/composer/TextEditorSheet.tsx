import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_STYLE_VARIANTS } from '@/components/card/cardContent';
import { EditorSheet, useUnsavedWork } from '@/components/sheets/EditorSheet';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useServices } from '@/services/ServicesContext';
import type { DraftBlock } from '@/store/slices/drafts';
import { lightColors, lightTheme, radii, spacing, textVariants, useTheme } from '@/theme';
import { countCodePoints, MAX_TEXT_LENGTH } from '@/utils/text';

const SAVE_DELAY_MS = 500;
const FORMATTED_LIMIT = MAX_TEXT_LENGTH.toLocaleString('en-US');

const STYLE_OPTIONS = [
  { value: 'headline', label: 'Headline' },
  { value: 'body', label: 'Body' },
  { value: 'handwriting', label: 'Handwriting' },
] as const;

interface Props extends SheetControlProps {
  block: DraftBlock;
  paperFill: string;
  /** Called at each pause in typing and on closing, unless the text is blank or over the limit. */
  onSave: (block: DraftBlock) => void;
  /** Called on closing if the text is blank. */
  onClear: () => void;
}

/** A keystroke renders the editor alone. The draft, and so the page, changes after a pause. */
export function TextEditorSheet({
  block,
  paperFill,
  isOpen,
  onClose,
  onSave,
  onClear,
}: Props): ReactNode {
  const lastChangeRef = useRef<DraftBlock>(null);
  const saveTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveIfValid(changedBlock: DraftBlock): void {
    const text = changedBlock.text?.trim();
    if (text && countCodePoints(text) <= MAX_TEXT_LENGTH) {
      onSave({ ...changedBlock, text });
    }
  }

  function scheduleSave(changedBlock: DraftBlock): void {
    lastChangeRef.current = changedBlock;
    clearTimeout(saveTimeoutRef.current);
    saveTimeoutRef.current = setTimeout(() => saveIfValid(changedBlock), SAVE_DELAY_MS);
  }

  function saveAndClose(): void {
    const changedBlock = lastChangeRef.current;
    clearTimeout(saveTimeoutRef.current);
    if (changedBlock?.text?.trim()) {
      saveIfValid(changedBlock);
    } else if (changedBlock) {
      onClear();
    }
    onClose();
  }

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={saveAndClose}
      title="Your words"
      discardTitle="Discard your latest changes?"
      discardMessage={`This text is over ${FORMATTED_LIMIT} characters, so they haven’t been saved.`}
    >
      <TextEditor
        block={block}
        paperFill={paperFill}
        onChange={scheduleSave}
        onDone={saveAndClose}
      />
    </EditorSheet>
  );
}

interface EditorProps extends Pick<Props, 'block' | 'paperFill'> {
  onChange: (block: DraftBlock) => void;
  onDone: () => void;
}

function TextEditor({ block, paperFill, onChange, onDone }: EditorProps): ReactNode {
  const { SheetTextInput } = useServices();
  const { scheme } = useTheme();
  const height = useIsCompactScreen() ? 96 : 176;
  const [editedBlock, setEditedBlock] = useState(block);
  const text = editedBlock.text ?? '';
  const textStyle = editedBlock.textStyle ?? 'body';
  const length = countCodePoints(text);
  const isOverLimit = length > MAX_TEXT_LENGTH;
  useUnsavedWork(isOverLimit);

  function changeBlock(changes: Partial<DraftBlock>): void {
    const newBlock = { ...editedBlock, ...changes };
    setEditedBlock(newBlock);
    onChange(newBlock);
  }

  return (
    <>
      <SheetTextInput
        aria-label="Text"
        autoFocus
        multiline
        value={text}
        onChangeText={(newText) => changeBlock({ text: newText })}
        placeholder={block.prompt ?? 'Say something lovely'}
        placeholderTextColor={lightColors.textSecondary}
        cursorColor={lightColors.brand}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={textStyle === 'body' ? 2 : 1.4}
        style={[
          styles.input,
          textVariants[TEXT_STYLE_VARIANTS[textStyle]],
          { height, backgroundColor: paperFill },
        ]}
      />
      <ChipRow>
        {STYLE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === textStyle}
            onPress={() => changeBlock({ textStyle: value })}
          />
        ))}
      </ChipRow>
      {isOverLimit && (
        <ErrorText
          message={`That’s over ${FORMATTED_LIMIT} characters. Shorten it, or move some to a second text.`}
        />
      )}
      <View style={styles.footer}>
        <Text
          aria-label={`${length} of ${MAX_TEXT_LENGTH} characters`}
          variant="label"
          color={isOverLimit ? 'danger' : 'textSecondary'}
          style={styles.half}
        >
          {length.toLocaleString('en-US')} / {FORMATTED_LIMIT}
        </Text>
        <Button
          label="Done"
          size="small"
          disabled={isOverLimit}
          onPress={onDone}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...lightTheme.outline,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    color: lightColors.text,
    textAlign: 'center',
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});

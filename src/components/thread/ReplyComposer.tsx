import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AudioRecorderSheet } from '@/components/capture/AudioRecorderSheet';
import { MediaCaptureSheet } from '@/components/capture/MediaCaptureSheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useSheet } from '@/hooks/useSheet';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enqueueMediaReply, enqueueTextReply } from '@/store/replies/thunks';
import { selectUnsentText, setUnsentText } from '@/store/slices/replies';
import { spacing } from '@/theme';
import { countCodePoints, formatCount, MAX_TEXT_LENGTH } from '@/utils/text';

const THANK_YOU_SUGGESTIONS = ['Thank you so much!', 'You made my day', 'What a lovely surprise'];

interface Props {
  dropId: string;
  suggestsThanks: boolean;
}

export function ReplyComposer({ dropId, suggestsThanks }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectUnsentText(state, dropId));
  const audioSheet = useSheet();
  const videoSheet = useSheet();
  const excessLength = countCodePoints(text.trim()) - MAX_TEXT_LENGTH;

  function changeText(newText: string): void {
    dispatch(setUnsentText({ dropId, text: newText }));
  }

  return (
    <>
      {suggestsThanks && text === '' && (
        <ChipRow>
          {THANK_YOU_SUGGESTIONS.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => changeText(suggestion)} />
          ))}
        </ChipRow>
      )}
      {excessLength > 0 && (
        <ErrorText message={`That’s ${formatCount(excessLength, 'character')} too long.`} />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label="Write back"
            isLabelHidden
            placeholder="Write back"
            multiline
            value={text}
            onChangeText={changeText}
            rows={text === '' ? 1 : undefined}
            style={styles.input}
          />
        </View>
        {text.trim() ? (
          <IconButton
            icon="arrow-up"
            label="Send reply"
            tint="accent"
            disabled={excessLength > 0}
            onPress={() => dispatch(enqueueTextReply(dropId))}
          />
        ) : (
          <>
            <IconButton
              icon="videocam-outline"
              label="Reply with a video"
              tint="surface"
              onPress={videoSheet.open}
            />
            <IconButton
              icon="mic-outline"
              label="Reply with a voice message"
              tint="accent"
              onPress={audioSheet.open}
            />
          </>
        )}
      </View>
      <AudioRecorderSheet
        {...audioSheet.props}
        confirmLabel="Send"
        onCapture={(media) => dispatch(enqueueMediaReply(dropId, 'audio', media))}
      />
      <MediaCaptureSheet
        {...videoSheet.props}
        kind="video"
        title="Video reply"
        confirmLabel="Send"
        onCapture={(media) => dispatch(enqueueMediaReply(dropId, 'video', media))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 132, paddingVertical: spacing.lg },
});

import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { MediaCaptureSheet } from '@/components/capture/MediaCaptureSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/hooks/useSheet';
import { useServices } from '@/services/ServicesContext';
import { createStyles, radii, spacing } from '@/theme';

interface Props {
  /** Empty until a photo is chosen. */
  uri: string;
  onChange: (uri: string) => void;
  error?: string;
}

/** Deletes the photo's file when it is replaced or the form closes. */
export function DocumentPhotoField({ uri, onChange, error }: Props): ReactNode {
  const styles = useStyles();
  const { documents } = useServices();
  const captureSheet = useSheet();

  useEffect(() => (uri ? () => documents.deleteFile(uri) : undefined), [documents, uri]);

  return (
    <View style={styles.field}>
      <Text variant="label">Photo ID</Text>
      <View style={[styles.box, !uri && styles.empty, Boolean(error) && styles.invalid]}>
        {uri ? (
          <Image
            source={uri}
            accessible
            accessibilityLabel="Photo of your ID"
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        ) : null}
        <ListRow
          leading={<IconTile icon="camera-outline" tint="tintBlue" tiltDegrees={-3} />}
          title={uri ? 'Change photo' : 'Add a photo'}
          subtitle={uri ? 'Check that every word is sharp' : 'Passport, driving licence or ID card'}
          maxLineCount={0}
          onPress={captureSheet.open}
        />
      </View>
      <ErrorText message={error} />
      <MediaCaptureSheet
        {...captureSheet.props}
        kind="photo"
        title="Photo of your ID"
        onCapture={(photo) => onChange(photo.uri)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  field: { gap: 6 },
  box: {
    ...outline,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  empty: { borderStyle: 'dashed' },
  invalid: { borderColor: colors.danger },
  photo: {
    height: 180,
    marginTop: spacing.md,
    borderRadius: spacing.sm,
    backgroundColor: colors.skeleton,
  },
}));

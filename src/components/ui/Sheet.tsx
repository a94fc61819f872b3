import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStyles, OUTLINE_WIDTH, radii, SCREEN_MARGIN, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const LIST_SNAP_POINTS = ['92%'];
// Without this, a sheet on Android also captures the horizontal swipes of a ChipRow.
const PAN_OFFSETS_Y: [number, number] = [-8, 8];

/**
 * Whether the enclosing sheet is open, or null outside a sheet. It is a ref, because a closing
 * sheet keeps its children mounted without rendering them again.
 */
export const SheetContext = createContext<RefObject<boolean> | null>(null);

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface Props extends SheetControlProps, PropsWithChildren {
  title: string;
  /** `content` fits its children and scrolls them. `list` is tall, for a SheetList child. */
  layout?: 'content' | 'list';
  /** False disables swiping down and tapping the backdrop. A change remounts the children. */
  closesByGesture?: boolean;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  layout = 'content',
  closesByGesture = true,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const scrollRef = useFocusedInputScroll();
  const isPresentedRef = useRef(false);

  useHardwareBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      sheetRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  /** Reports a dismissal by gesture. One that `isOpen` caused is already known to the parent. */
  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.content, layout === 'list' && styles.fill]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <SheetContext value={isPresentedRef}>{children}</SheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={layout === 'content'}
      snapPoints={layout === 'list' ? LIST_SNAP_POINTS : undefined}
      keyboardBehavior={layout === 'list' ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      activeOffsetY={PAN_OFFSETS_Y}
      enableContentPanningGesture={closesByGesture}
      enableHandlePanningGesture={closesByGesture}
      backdropComponent={closesByGesture ? Backdrop : InertBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={closesByGesture ? styles.handle : styles.hiddenHandle}
      onDismiss={handleDismiss}
    >
      {layout === 'list' ? (
        content
      ) : (
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View style={{ paddingBottom: insets.bottom + spacing.lg }}>{content}</View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="none" accessible={false} />;
}

const useStyles = createStyles(({ colors, outline }) => ({
  background: {
    ...outline,
    margin: -OUTLINE_WIDTH,
    borderRadius: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  handle: { width: 48, backgroundColor: colors.outline },
  hiddenHandle: { height: 0 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  fill: { flex: 1 },
}));

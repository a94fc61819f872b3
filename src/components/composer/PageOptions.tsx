import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/card/PageThumbnail';
import { PAPER_COLORS } from '@/components/card/paper';
import { Chip } from '@/components/ui/Chip';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/hooks/useSheet';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { MAX_PAGE_COUNT } from '@/utils/pageEditing';

import { Toolbar, ToolbarButton } from './Toolbar';
import type { CardEditor } from './useCardEditor';

const CURRENT_WIDTH = 112;
const NEIGHBOR_WIDTH = 68;

/** A chip on the bottom edge of the page, and the sheet that it opens. */
export function PageOptions({ editor }: { editor: CardEditor }): ReactNode {
  const sheet = useSheet();
  const { page, pageIndex, pages } = editor;
  const title = `Page ${pageIndex + 1} of ${pages.length}`;
  const isOnlyPage = pages.length === 1;
  const isCardFull = pages.length === MAX_PAGE_COUNT;

  function runActionAndClose(action: () => void): void {
    action();
    sheet.close();
  }

  return (
    <>
      <Chip
        label="Page options"
        icon="color-palette-outline"
        onPress={sheet.open}
        style={styles.chip}
      />
      <Sheet {...sheet.props} title={title}>
        <View style={styles.preview}>
          {[pages[pageIndex - 1], page, pages[pageIndex + 1]].map((previewedPage, slotIndex) => (
            <View key={slotIndex} style={previewedPage === page ? styles.current : styles.neighbor}>
              {previewedPage && (
                <PageThumbnail
                  page={previewedPage}
                  width={previewedPage === page ? CURRENT_WIDTH : NEIGHBOR_WIDTH}
                />
              )}
            </View>
          ))}
        </View>
        <Section title="Paper">
          <ColorPicker
            label="Paper colour"
            colors={PAPER_COLORS}
            value={page.paperColor ?? 'white'}
            onChange={editor.setPaperColor}
          />
        </Section>
        <Toolbar label="Page actions">
          <ToolbarButton
            icon="arrow-back"
            tint="tintBlue"
            label="Earlier"
            aria-label="Move page earlier"
            disabled={pageIndex === 0}
            onPress={() => editor.movePage(-1)}
          />
          <ToolbarButton
            icon="arrow-forward"
            tint="tintBlue"
            label="Later"
            aria-label="Move page later"
            disabled={pageIndex === pages.length - 1}
            onPress={() => editor.movePage(1)}
          />
          <ToolbarButton
            icon="copy-outline"
            tint="tintYellow"
            label="Duplicate"
            aria-label="Duplicate page"
            disabled={isCardFull}
            onPress={() => runActionAndClose(editor.duplicatePage)}
          />
          <ToolbarButton
            icon="trash-outline"
            tint="tintOrange"
            label="Delete"
            aria-label="Delete page"
            disabled={isOnlyPage}
            onPress={() => runActionAndClose(editor.deletePage)}
          />
        </Toolbar>
        <Text variant="secondary" align="center">
          A card has 1 to {MAX_PAGE_COUNT} pages.
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center', marginTop: -MIN_TOUCH_SIZE / 2 },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  current: { transform: [{ rotate: '-2deg' }] },
  neighbor: { width: NEIGHBOR_WIDTH, opacity: 0.55 },
});

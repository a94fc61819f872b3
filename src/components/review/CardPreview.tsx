import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardPageView } from '@/components/card/CardPageView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/useSheet';
import type { DraftPage } from '@/store/slices/drafts';
import { getFilledPages } from '@/utils/pageContent';

import { CardFan } from './CardFan';

interface Props {
  pages: DraftPage[];
  onEdit: () => void;
}

/** The card as its recipient will get it: a fan of pages that opens to full size. */
export function CardPreview({ pages, onEdit }: Props): ReactNode {
  const sheet = useSheet();
  const filledPages = getFilledPages(pages);

  function editCard(): void {
    sheet.close();
    onEdit();
  }

  if (filledPages.length === 0) {
    return (
      <Notice
        icon="create-outline"
        tint="tintOrange"
        title="Your card is still blank"
        subtitle="Add a few words, a photo or your voice."
        onPress={onEdit}
      />
    );
  }

  return (
    <>
      <CardFan pages={filledPages} onPress={sheet.open} />
      <Sheet title="Your card" {...sheet.props}>
        {filledPages.map((page) => (
          <CardPageView key={page.id} page={page} style={styles.page} />
        ))}
        <Button label="Edit card" icon="pencil" variant="outline" onPress={editCard} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet scrolls, so each page takes the height of its content.
  page: { flex: 0, flexBasis: 'auto', minHeight: 360 },
});

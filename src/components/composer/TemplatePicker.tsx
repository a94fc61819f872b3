import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheet } from '@/hooks/useSheet';
import type { Draft, DraftPage } from '@/store/slices/drafts';
import { createPagesFromTemplate } from '@/templates/createPagesFromTemplate';
import type { Template } from '@/templates/types';
import { hasContent } from '@/utils/pageContent';
import { MAX_PAGE_COUNT } from '@/utils/pageEditing';
import { formatCount } from '@/utils/text';

import { TemplateSheet } from './TemplateSheet';
import type { CardEditor } from './useCardEditor';

interface Props extends SheetControlProps {
  draft: Draft;
  editor: CardEditor;
}

/** Applies a template to a blank card at once. Otherwise asks whether to add or to replace. */
export function TemplatePicker({ draft, editor, ...sheetProps }: Props): ReactNode {
  const confirmationSheet = useSheet();
  const [choice, setChoice] = useState({ templateId: '', pages: [] as DraftPage[] });
  const addedPages = formatCount(choice.pages.length, 'page');
  const canAppend = draft.pages.length + choice.pages.length <= MAX_PAGE_COUNT;

  function selectTemplate(template: Template): void {
    const pages = createPagesFromTemplate(template, draft);
    if (hasContent(draft.pages)) {
      setChoice({ templateId: template.id, pages });
      confirmationSheet.open();
    } else {
      editor.replaceWithTemplate(template.id, pages);
    }
  }

  function applyChoice(apply: CardEditor['appendTemplate']): void {
    confirmationSheet.close();
    apply(choice.templateId, choice.pages);
  }

  return (
    <>
      <TemplateSheet {...sheetProps} onSelect={selectTemplate} />
      <Sheet {...confirmationSheet.props} title="Keep what you made?">
        <Text color="textSecondary">
          {canAppend
            ? `This template has ${addedPages}. They can follow your own, or take their place.`
            : `This template has ${addedPages}, and a card holds up to ${MAX_PAGE_COUNT}. To keep your own, delete a few first.`}
        </Text>
        <Button
          label="Add after my pages"
          disabled={!canAppend}
          onPress={() => applyChoice(editor.appendTemplate)}
        />
        <Button
          label="Replace my pages"
          variant="danger"
          onPress={() => applyChoice(editor.replaceWithTemplate)}
        />
      </Sheet>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CATEGORIES } from '@/components/places/categories';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { type Draft, selectDrafts } from '@/store/slices/drafts';
import { formatAge } from '@/utils/dates';
import { formatCentsShort } from '@/utils/money';
import { getRecipientShortName } from '@/utils/recipients';
import { formatCount, joinDetails } from '@/utils/text';

const NO_CATEGORY = { icon: 'create-outline', tint: 'tintIndigo' } as const;

export function DraftsSection(): ReactNode {
  const drafts = useAppSelector(selectDrafts);

  return (
    <Section title="Drafts">
      <ListCard>
        {drafts.length === 0 && (
          <ListRow
            leading={<IconTile {...NO_CATEGORY} />}
            title="No drafts yet"
            subtitle="Cards you start wait for you here."
          />
        )}
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </ListCard>
    </Section>
  );
}

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const navigation = useNavigation();
  const { recipient, place, amountCents, pages } = draft;
  const { icon, tint } = place ? CATEGORIES[place.category] : NO_CATEGORY;

  return (
    <ListRow
      leading={<IconTile icon={icon} tint={tint} tiltDegrees={-3} />}
      title={joinDetails(
        recipient ? `For ${getRecipientShortName(recipient)}` : 'New Drop',
        amountCents !== null && formatCentsShort(amountCents),
      )}
      subtitle={joinDetails(place?.name ?? 'No place yet', formatCount(pages.length, 'page'))}
      trailing={<Text variant="secondary">{formatAge(draft.updatedAt)}</Text>}
      onPress={() => navigation.navigate('Composer', { draftId: draft.id })}
    />
  );
}

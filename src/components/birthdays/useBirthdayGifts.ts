import { useNavigation } from '@react-navigation/native';

import type { ContactEditor } from '@/components/contacts/useContactEditor';
import { getFirstIncompleteStep, useStartDraft } from '@/navigation/composeFlow';
import { useListDropPagesInfiniteQuery } from '@/store/api/drops';
import type { ContactPublic, DropSummary } from '@/store/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectEditedDrafts } from '@/store/slices/drafts';
import { createRecipient, listAddresses } from '@/utils/addresses';
import { getNextBirthday } from '@/utils/birthdays';
import { getDropRecipient } from '@/utils/recipients';

import { buildBirthdayDraft, isGiftForBirthday, type UpcomingBirthday } from './upcomingBirthdays';

export interface BirthdayGifts {
  /** Returns the Drop that is scheduled for the birthday or was delivered on it. */
  findDrop: (upcoming: UpcomingBirthday) => DropSummary | undefined;
  /** Opens the birthday's Drop or its draft, or else starts a draft. */
  openGift: (upcoming: UpcomingBirthday) => void;
}

/** `editor` asks for the address of a contact that has none. */
export function useBirthdayGifts(editor: ContactEditor): BirthdayGifts {
  const navigation = useNavigation();
  const startDraft = useStartDraft();
  const drafts = useAppSelector(selectEditedDrafts);
  const { data: latestDrops } = useListDropPagesInfiniteQuery({
    role: 'sender',
    status: ['scheduled', 'sent', 'opened', 'redeemed'],
    limit: 100,
  });

  function findDrop(upcoming: UpcomingBirthday): DropSummary | undefined {
    return latestDrops?.pages[0]?.items.find((drop) =>
      isGiftForBirthday(upcoming, getDropRecipient(drop), {
        deliverAt: drop.sentAt ?? drop.deliverAt,
        deliverTimeZone: drop.deliverTimeZone,
      }),
    );
  }

  function startBirthdayDraft(contact: ContactPublic): void {
    const [address] = listAddresses(contact);
    if (!address) {
      const title = 'Phone or email?';
      editor.open({ title, contact, requiredDetail: 'address', onSaved: startBirthdayDraft });
    } else if (contact.birthday) {
      const recipient = createRecipient(contact.name, address);
      startDraft(buildBirthdayDraft(recipient, getNextBirthday(contact.birthday)));
    }
  }

  function openGift(upcoming: UpcomingBirthday): void {
    const drop = findDrop(upcoming);
    const draft = drafts.find((item) => isGiftForBirthday(upcoming, item.recipient, item));
    if (drop) {
      navigation.navigate('DropDetail', { dropId: drop.id });
    } else if (draft) {
      navigation.navigate(getFirstIncompleteStep(draft), { draftId: draft.id });
    } else {
      startBirthdayDraft(upcoming);
    }
  }

  return { findDrop, openGift };
}

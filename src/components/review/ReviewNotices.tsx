import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Draft } from '@/store/slices/drafts';
import { countUnfilledPrompts, getFilledPages } from '@/utils/pageContent';
import { isUsPhone } from '@/utils/phone';
import { isCharity } from '@/utils/places';
import { formatCount } from '@/utils/text';

interface Props {
  draft: Draft;
}

const COPY_NOTICES = {
  edited_elsewhere: {
    title: 'Also edited on another device',
    subtitle: 'This is the version made here. The other is in your Drafts.',
  },
  already_sent: {
    title: 'An earlier version has been sent',
    subtitle: 'This copy keeps your later changes. Sending it makes a second gift.',
  },
};

export function CopyNotice({ draft: { copyReason } }: Props): ReactNode {
  return copyReason && <Notice icon="copy-outline" {...COPY_NOTICES[copyReason]} />;
}

export function UnfilledPromptsNotice({
  draft: { pages },
  onPress,
}: Props & { onPress: () => void }): ReactNode {
  const promptCount = countUnfilledPrompts(pages);
  if (promptCount === 0 || getFilledPages(pages).length === 0) {
    return null;
  }
  return (
    <Notice
      icon="eye-off-outline"
      title={`${formatCount(promptCount, 'empty prompt')} left out`}
      subtitle="Add more, or send it as it is."
      onPress={onPress}
    />
  );
}

export function NonUsNumberNotice({ draft: { recipient, place } }: Props): ReactNode {
  if (!recipient?.phone || isUsPhone(recipient.phone) || isCharity(place)) {
    return null;
  }
  return (
    <Notice
      icon="earth-outline"
      tint="tintIndigo"
      title="This isn’t a US number"
      subtitle="Withdrawals reach US banks only. Without one, they ask for a payout and our support team sends the money."
    />
  );
}

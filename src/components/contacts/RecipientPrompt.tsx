import type { ReactNode } from 'react';

import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';

interface Props {
  query: string;
  isLoading: boolean;
}

/** Tells the user what to type while the Recipient step has nobody to suggest. */
export function RecipientPrompt({ query, isLoading }: Props): ReactNode {
  if (isLoading) {
    return (
      <Section title="Contacts">
        <RowsSkeleton rowCount={5} />
      </Section>
    );
  }
  if (query.trim() === '') {
    return (
      <EmptyState
        icon="paper-plane-outline"
        title="Anyone, anywhere"
        message="Type their phone number or email. They don’t need Pinpost yet."
      />
    );
  }
  return /[\d@+]/.test(query) ? (
    <EmptyState
      icon="create-outline"
      title="Keep going"
      message="Finish their number or email. For another country, start with + and its code."
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No one by that name"
      message="Try their phone number or email."
    />
  );
}

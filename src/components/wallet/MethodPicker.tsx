import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RequestError } from '@/components/ui/RequestError';
import { Section } from '@/components/ui/Section';
import type { ExclusiveAction } from '@/hooks/useExclusiveAction';
import type { BankLinkPublic } from '@/store/api/generated';
import { type Tint, useTheme } from '@/theme';
import { formatBankName } from '@/utils/transfers';

import { ChoiceRow } from './ChoiceRow';

export interface MethodOption {
  id: string;
  title: string;
  subtitle: string;
  icon: IconName;
  tint: Tint;
  bankLinkId?: string;
}

export function createBankOption(bankLink: BankLinkPublic, subtitle: string): MethodOption {
  return {
    id: bankLink.id,
    title: formatBankName(bankLink),
    subtitle,
    icon: 'business-outline',
    tint: 'tintGreen',
    bankLinkId: bankLink.id,
  };
}

interface Props {
  title: string;
  options: MethodOption[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  /** Adds the row that links a bank. */
  bankLinking?: ExclusiveAction<[]>;
}

/** The sources of a top-up or the destinations of a withdrawal. */
export function MethodPicker({
  title,
  options,
  selectedId,
  onSelect,
  bankLinking,
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <Section title={title}>
      <ListCard>
        {options.map((option) => (
          <ChoiceRow
            key={option.id}
            leading={<IconTile icon={option.icon} tint={option.tint} />}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.id === selectedId}
            onPress={() => onSelect(option.id)}
          />
        ))}
        {bankLinking && (
          <ListRow
            leading={<IconTile icon="add" style={{ borderStyle: 'dashed' }} />}
            title="Link a US bank"
            trailing={
              bankLinking.isRunning ? <ActivityIndicator color={colors.brand} /> : <Chevron />
            }
            onPress={bankLinking.run}
          />
        )}
      </ListCard>
      <RequestError error={bankLinking?.error} />
    </Section>
  );
}

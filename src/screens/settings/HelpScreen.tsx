import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { HelpQuestion } from '@/components/settings/HelpQuestion';
import { HELP_TOPICS } from '@/components/settings/helpTopics';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IntroCard } from '@/components/ui/IntroCard';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { composeEmail } from '@/services/mail';
import { useGetAppConfigQuery } from '@/store/api/config';

export function HelpScreen(): ReactNode {
  const { supportEmail, helpUrl } = useGetAppConfigQuery().data ?? {};

  return (
    <Screen header={<Header overline="Settings" title="Help" />}>
      <IntroCard
        icon="help-buoy-outline"
        tint="tintBlue"
        title="How can we help?"
        message="Quick answers about Drops, money and your account."
      >
        {supportEmail && (
          <Button
            label="Email support"
            icon="mail-outline"
            onPress={() => composeEmail(supportEmail, 'Help with Pinpost')}
          />
        )}
      </IntroCard>
      {HELP_TOPICS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <ListCard>
            {entries.map((entry) => (
              <HelpQuestion key={entry.question} {...entry} />
            ))}
          </ListCard>
        </Section>
      ))}
      {helpUrl && (
        <Button
          label="More answers online"
          variant="outline"
          icon="open-outline"
          onPress={() => openBrowserAsync(helpUrl)}
        />
      )}
    </Screen>
  );
}

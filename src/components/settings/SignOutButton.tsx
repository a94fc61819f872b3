import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useSheet } from '@/hooks/useSheet';

import { SignOutSheet } from './SignOutSheet';

type Props = Partial<Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'size'>>;

export function SignOutButton(props: Props): ReactNode {
  const sheet = useSheet();

  return (
    <>
      <Button label="Sign out" variant="outline" onPress={sheet.open} {...props} />
      <SignOutSheet {...sheet.props} />
    </>
  );
}

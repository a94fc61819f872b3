import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';

import type { IconName } from './Icon';
import { Notice } from './Notice';

interface Props {
  icon: IconName;
  title: string;
  /** Completes the sentence "Open Settings to …". */
  purpose: string;
}

/** Replaces an input whose permission was denied, and links to the system's Settings. */
export function PermissionNotice({ icon, title, purpose }: Props): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <Notice
      icon={icon}
      title={title}
      subtitle={`Open Settings to ${purpose}.`}
      onPress={openSystemSettings}
    />
  );
}

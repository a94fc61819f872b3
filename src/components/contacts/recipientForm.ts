import { object, pipe, transform, type ZodMiniType } from 'zod/mini';

import type { Profile } from '@/store/api/generated';
import { createRecipient } from '@/utils/addresses';
import { allowBlank, nameField } from '@/utils/formFields';
import type { Recipient } from '@/utils/recipients';

import { createAddressField } from './contactFields';

interface RecipientValues {
  address: string;
  name: string;
}

export function createRecipientSchema(profile: Profile): ZodMiniType<Recipient, RecipientValues> {
  return pipe(
    object({ address: createAddressField(profile), name: allowBlank(nameField) }),
    transform(({ name, address }) => createRecipient(name, address)),
  );
}

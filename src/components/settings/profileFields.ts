import type { TextFieldProps } from '@/components/ui/TextField';

export const NAME_INPUT_PROPS = {
  label: 'Your name',
  hint: 'People see it on the Drops you send.',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_INPUT_PROPS = {
  label: 'Email address',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

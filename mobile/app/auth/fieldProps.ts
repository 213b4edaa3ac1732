import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';

import type { TextFieldProps } from '../../components/TextField';
import { translate } from '../../lib/i18n';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: translate('auth.email'),
  placeholder: translate('auth.emailPlaceholder'),
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a stored password only with a field of this type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const DISPLAY_NAME_FIELD_PROPS: TextFieldProps = {
  label: translate('auth.displayName'),
  hint: translate('auth.displayNameHint'),
  icon: UserRound,
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
};

import type { SetValueConfig } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';

import { translate } from '../../../lib/i18n';

/** Makes setValue count as an edit by the user. */
export const USER_EDIT: SetValueConfig = { shouldDirty: true, shouldValidate: true };

export const COORDINATE_INPUT_PROPS: TextInputProps = {
  // Most of London has a negative longitude, and the numeric keypads of iOS have no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
};

export const URL_INPUT_PROPS: TextInputProps = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'done',
  placeholder: translate('editor.form.urlPlaceholder'),
};

/** Makes the return key call focusNextField, without closing the keyboard. */
export function getNextKeyProps(focusNextField: () => void): TextInputProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

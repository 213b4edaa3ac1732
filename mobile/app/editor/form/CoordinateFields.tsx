import type { ReactNode } from 'react';
import { useFormContext, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { COORDINATE_INPUT_PROPS, getNextKeyProps } from './inputOptions';
import { FormTextField } from '../../../components/FormTextField';
import { joinLabels, translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';

interface CoordinateFieldsProps<Values extends FieldValues> {
  latName: FieldPathByValue<Values, string>;
  lngName: FieldPathByValue<Values, string>;
  /** Prefixes the accessibility labels on a form that has more than one position. */
  groupLabel?: string;
}

export function CoordinateFields<Values extends FieldValues>({
  latName,
  lngName,
  groupLabel,
}: CoordinateFieldsProps<Values>): ReactNode {
  const { control, setFocus } = useFormContext<Values>();
  const latLabel = translate('editor.form.latitude');
  const lngLabel = translate('editor.form.longitude');
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <FormTextField
          control={control}
          name={latName}
          label={latLabel}
          aria-label={joinLabels([groupLabel, latLabel])}
          {...COORDINATE_INPUT_PROPS}
          {...getNextKeyProps(() => setFocus(lngName))}
        />
      </View>
      <View style={styles.cell}>
        <FormTextField
          control={control}
          name={lngName}
          label={lngLabel}
          aria-label={joinLabels([groupLabel, lngLabel])}
          enterKeyHint="done"
          {...COORDINATE_INPUT_PROPS}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});

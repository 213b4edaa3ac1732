import { MAX_QUERY_LENGTH } from '@bramble/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { translate } from '../lib/i18n';
import { createThemedStyles, fontScaleLimits, radii, sizes, spacing } from '../lib/theme';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  query,
  onChangeQuery,
  style,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={fontScaleLimits.compact}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel={translate('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.searchField,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

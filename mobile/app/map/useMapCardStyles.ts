import { createThemedStyles, radii, spacing } from '../../lib/theme';

export const useMapCardStyles = createThemedStyles(({ floatingShadow }) => ({
  card: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: floatingShadow,
  },
}));

import { createThemedStyles } from '@/theme/createThemedStyles';

/** The box and input styles that every field shares. */
export const useFieldStyles = createThemedStyles(({ colors, radius, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger },
  readOnlyBox: { backgroundColor: colors.surfaceSunken },
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));

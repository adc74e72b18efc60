import { corners, makeStyles, sizes, spacing, strokes, typography } from '@/theme';

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: corners.control,
    borderWidth: strokes.thick,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.tone.restricted.mark },
  // The box shows the focus, so the browser's own ring is turned off.
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.control * 2, textAlignVertical: 'top' },
}));

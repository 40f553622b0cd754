import { createStyleHook } from '../../../theme';

export const STATUS_TEXT_COLORS = {
  new: 'mutedText',
  learning: 'primary',
  memorized: 'onPrimary',
  revision: 'warning',
};

/** The statuses differ in their outline as well as their colour. */
export const useStatusStyles = createStyleHook((colors) => ({
  new: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.subtleFill },
  learning: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.selectedFill },
  memorized: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.primary },
  revision: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningFill,
  },
}));

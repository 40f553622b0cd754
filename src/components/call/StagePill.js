import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { AppText, Row } from '../kit';

/** A label over the video. `children` precede its text. */
export function StagePill({ text, style, children }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.pill, style]}>
      {children}
      <AppText variant="caption" color="onStage" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.stage,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));

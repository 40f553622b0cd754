import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useIllustrationQuery } from '../../data/shelf';
import { createStyleHook, RADIUS } from '../../theme';

// Every illustration has the view box 320 × 240. A frame of another shape crops its edges.
const ASPECT_RATIO = 4 / 3;

/** Without a `description`, the picture is decorative and hidden from screen readers. */
export function Illustration({ illustrationId, description, style }) {
  const styles = useStyles();
  const { data: svg } = useIllustrationQuery(illustrationId);
  const accessibilityProps = description
    ? { accessible: true, role: 'img', 'aria-label': description }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.frame, style]} {...accessibilityProps}>
      {svg && (
        <SvgXml
          xml={svg}
          width="100%"
          height="100%"
          preserveAspectRatio="xMidYMid slice"
          style={styles.picture}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.subtleFill,
  },
  picture: { position: 'absolute' },
}));

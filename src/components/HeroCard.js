import { createStyleHook, RADIUS } from '../theme';
import { Card } from './Card';
import { GeometricPattern } from './GeometricPattern';

/** The green card that leads a tab. Text on it uses `onHero`, `onHeroMuted` or `gold`. */
export function HeroCard({ children, style, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.hero, style]} {...cardProps}>
      <GeometricPattern />
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  hero: {
    overflow: 'hidden',
    padding: 18,
    borderWidth: 0,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
  },
}));

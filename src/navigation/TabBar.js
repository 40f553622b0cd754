import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/kit';
import { MiniPlayer } from '../components/listen/MiniPlayer';
import { createStyleHook, SPACING } from '../theme';
import { TAB_ROUTES } from './tabRoutes';

// Five labels must fit side by side on a small phone.
const MAX_LABEL_SCALE = 1.2;

function Tab({ name, icon, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'mutedText';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={isSelected ? icon : `${icon}-outline`} size="large" color={color} />
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={!isSelected && styles.unselectedLabel}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

/** The tabs, with the player docked above them. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function handlePress({ key, name }) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TAB_ROUTES.map(({ name, icon }, index) => (
          <Tab
            key={name}
            name={name}
            icon={icon}
            isSelected={index === state.index}
            onPress={() => handlePress(state.routes[index])}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  unselectedLabel: { fontWeight: '400' },
}));

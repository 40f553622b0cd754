import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDirection } from '../hooks/useDirection';
import { useSelectionFeedback } from '../hooks/useSelectionFeedback';
import { createStyleHook, useTheme } from '../theme';
import { Icon } from './Icon';
import { DirectionView } from './Layout';

// In points. A swipe deletes once it passes half of this width.
const ACTION_WIDTH = 160;

function DeleteAction() {
  return (
    <View aria-hidden style={useStyles().action}>
      <Icon name="trash-outline" size="large" color="onPrimary" />
    </View>
  );
}

/**
 * Calls `onDelete` after a swipe towards the start of the row. `children(touchableProps)`
 * returns the row, which spreads the props on its Touchable to offer Delete to screen readers.
 * `color` is the palette token of the surface behind the row.
 */
export function SwipeToDeleteRow({ onDelete, color = 'background', style, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const direction = useDirection();
  const handleDelete = useSelectionFeedback(() => onDelete());
  // The row is disabled during a swipe, so that lifting the finger does not also press it.
  const [isSwiping, setIsSwiping] = useState(false);
  const renderAction = () => <DeleteAction />;

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === 'delete') handleDelete();
  }

  // The library takes its sides from I18nManager, which the app keeps left to right.
  return (
    <DirectionView direction="ltr">
      <Swipeable
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={handleDelete}
        containerStyle={style}
      >
        <DirectionView direction={direction} style={{ backgroundColor: colors[color] }}>
          {children({
            isDisabled: isSwiping,
            accessibilityActions: [{ name: 'delete', label: t('delete') }],
            onAccessibilityAction: handleAccessibilityAction,
          })}
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const useStyles = createStyleHook((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));

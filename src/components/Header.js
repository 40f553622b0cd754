import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** The header of a pushed screen. `children` are its trailing icon buttons. */
export function Header({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxLineCount = useHasLargeText() ? 2 : 1;
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column isFlexible>
        {title && (
          <AppText isCentered role="heading" variant="header" numberOfLines={maxLineCount}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText isCentered variant="caption" color="mutedText" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

/** The large title of a tab. `children` are its trailing icon buttons. */
export function TabHeader({ title, children }) {
  return (
    <Row style={[styles.header, styles.tabHeader]}>
      <Column isFlexible>
        <AppText role="heading" variant="tabTitle" numberOfLines={1}>
          {title}
        </AppText>
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.xs },
  tabHeader: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  actions: { minWidth: MIN_TARGET_SIZE, gap: 0 },
});

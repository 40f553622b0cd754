import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createStyleHook, RADIUS, SPACING } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Layout';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" color="mutedText" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={hasLargeText ? t('search') : placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size="medium"
          color="mutedText"
          label={t('clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingStart: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.subtleFill,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46 },
}));

import { useNavigation } from '@react-navigation/native';
import { getRunRange, listRuns } from '@rehal/domain/hifz/runs';
import { isKnown, VERSE_STATUSES } from '@rehal/domain/hifz/scheduling';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';
import { AppText, Chip, Column, FixedChrome, IconButton, Row, Touchable } from '../../kit';
import { STATUS_TEXT_COLORS, useStatusStyles } from './statusStyles';

/** The actions on the selected verse `states`. */
export function SelectionActions({ states, onSetStatus, onClear }) {
  const { t } = useTranslation('hifz');
  const { navigate } = useNavigation();
  const statusStyles = useStatusStyles();
  const { formatVerseRange } = useVerseLabels();

  function openPractice() {
    onClear();
    navigate('HifzPractice', {
      ranges: listRuns(states).map(getRunRange),
      isRevision: states.every(isKnown),
    });
  }

  return (
    <FixedChrome>
      <Row gap="xs">
        <Column isFlexible>
          <AppText aria-live="polite" variant="header">
            {formatVerseRange(getRunRange(states))}
          </AppText>
        </Column>
        <Chip icon="play" label={t('grid.practise')} onPress={openPractice} />
        <IconButton icon="close" color="mutedText" label={t('common:clear')} onPress={onClear} />
      </Row>
      <Row isWrapping>
        {VERSE_STATUSES.map((status) => (
          <Touchable
            key={status}
            onPress={() => onSetStatus(status)}
            style={[styles.status, statusStyles[status]]}
          >
            <AppText isCentered variant="bodyStrong" color={STATUS_TEXT_COLORS[status]}>
              {t(`statuses.${status}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </FixedChrome>
  );
}

const styles = StyleSheet.create({
  // Two buttons fit on each line.
  status: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});

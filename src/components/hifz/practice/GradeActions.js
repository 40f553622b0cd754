import { GRADES } from '@rehal/domain/hifz/scheduling';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TONES, useTheme } from '../../../theme';
import { AppText, FixedChrome, Icon, Row, Touchable } from '../../kit';

const GRADE_TILES = {
  again: { icon: 'refresh', tone: TONES.warning },
  hard: { icon: 'hourglass-outline', tone: TONES.accent },
  good: { icon: 'checkmark', tone: TONES.primary },
  easy: { icon: 'checkmark-done', tone: TONES.audio },
};

export function GradeActions({ isDisabled, hasUsedHint, onGrade }) {
  const { t } = useTranslation('hifz');
  const { colors } = useTheme();
  return (
    <FixedChrome>
      <AppText isCentered role="heading" variant="header">
        {t('practice.gradeQuestion')}
      </AppText>
      {hasUsedHint && (
        <AppText isCentered variant="caption" color="mutedText">
          {t('practice.hintNote')}
        </AppText>
      )}
      <Row>
        {GRADES.map((grade) => {
          const { icon, tone } = GRADE_TILES[grade];
          return (
            <Touchable
              key={grade}
              isDisabled={isDisabled}
              onPress={() => onGrade(grade)}
              style={[styles.grade, { backgroundColor: colors[tone.fill] }]}
            >
              <Icon name={icon} color={tone.text} />
              <AppText isCentered variant="bodyStrong" color={tone.text}>
                {t(`practice.grades.${grade}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FixedChrome>
  );
}

const styles = StyleSheet.create({
  grade: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

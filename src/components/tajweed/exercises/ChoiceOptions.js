import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TONES, useTheme } from '../../../theme';
import { AppText, Card, Column, Icon } from '../../kit';
import { GlyphTile, TileGrid } from '../study/TileGrid';
import { GRADES } from './grades';

const TILE_FONT_SIZE = 60;

function GradeIcon({ grade, style }) {
  const { t } = useTranslation('courses');
  return (
    <View accessible role="img" aria-label={t(grade.labelKey)} style={style}>
      <Icon name={grade.icon} size="large" color={TONES[grade.tone].text} />
    </View>
  );
}

function TextOption({ label, isSelected, grade, onPress }) {
  const { colors } = useTheme();
  const tone = TONES[grade?.tone] ?? (isSelected && TONES.primary);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.textOption,
        tone && { backgroundColor: colors[tone.fill], borderColor: colors[tone.text] },
      ]}
    >
      <Column isFlexible>
        <AppText variant="bodyStrong">{label}</AppText>
      </Column>
      {grade ? (
        <GradeIcon grade={grade} />
      ) : (
        <Icon
          size="large"
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'primary' : 'strongBorder'}
        />
      )}
    </Card>
  );
}

function GlyphOption({ glyphs, grade, ...tileProps }) {
  return (
    <GlyphTile text={glyphs} fontSize={TILE_FONT_SIZE} tone={grade?.tone} {...tileProps}>
      {grade && <GradeIcon grade={grade} style={styles.tileGrade} />}
    </GlyphTile>
  );
}

export function ChoiceOptions({
  attempt: { exercise, response, isCorrect, chooseItem },
  describeOption,
}) {
  function getGrade(option) {
    if (isCorrect === null) return null;
    if (option === exercise.answer) return GRADES.found;
    return response.includes(option) ? GRADES.wrong : null;
  }

  const hasGlyphs = 'glyphs' in describeOption(exercise.answer);
  const Option = hasGlyphs ? GlyphOption : TextOption;
  const options = exercise.options.map((option, index) => (
    <Option
      key={index}
      {...describeOption(option)}
      isSelected={response.includes(option)}
      grade={getGrade(option)}
      onPress={() => chooseItem(option)}
    />
  ));
  if (!hasGlyphs) return <Column gap="sm">{options}</Column>;
  return <TileGrid columnCount={options.length % 2 === 0 ? 2 : options.length}>{options}</TileGrid>;
}

const styles = StyleSheet.create({
  textOption: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  tileGrade: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import { locateUnit } from '@rehal/domain/courses/catalog';
import { EXERCISE_COUNT, PASS_SCORE } from '@rehal/domain/courses/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, DiamondDivider, Icon, IconTile, Row } from '../../kit';
import { UnitLayout } from './UnitLayout';

function PassedActions({ unitId }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { nextUnitId } = locateUnit(unitId);
  return (
    <>
      {nextUnitId && (
        <Button
          label={t('result.nextUnit')}
          onPress={() => navigation.setParams({ unitId: nextUnitId })}
        />
      )}
      <Button
        variant={nextUnitId ? 'text' : 'primary'}
        label={t('common:done')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}

export function UnitResult({ unit, score, onRetry, onReview }) {
  const { t } = useTranslation('courses');
  const hasPassed = score >= PASS_SCORE;
  const retryActions = (
    <>
      <Button label={t('common:tryAgain')} onPress={onRetry} />
      <Button variant="text" label={t('result.review')} onPress={onReview} />
    </>
  );
  return (
    <UnitLayout
      unit={unit}
      stepIndex={unit.pages.length + EXERCISE_COUNT}
      footer={hasPassed ? <PassedActions unitId={unit.id} /> : retryActions}
    >
      <Column isFlexible gap="lg" style={styles.result}>
        <IconTile
          isLarge
          icon={hasPassed ? 'ribbon' : 'refresh'}
          tone={hasPassed ? 'accent' : 'primary'}
        />
        <AppText isCentered role="heading" variant="tabTitle">
          {t(hasPassed ? 'result.passedTitle' : 'result.retryTitle')}
        </AppText>
        <Row gap="xs">
          {Array.from({ length: EXERCISE_COUNT }, (_, index) => (
            <Icon
              key={index}
              name={index < score ? 'star' : 'star-outline'}
              size="huge"
              color="star"
            />
          ))}
        </Row>
        <AppText variant="header">{t('result.score', { score, total: EXERCISE_COUNT })}</AppText>
        <DiamondDivider />
        <AppText isCentered color="mutedText">
          {hasPassed ? t('result.passedMessage') : t('result.retryMessage', { score: PASS_SCORE })}
        </AppText>
      </Column>
    </UnitLayout>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', justifyContent: 'center' },
});

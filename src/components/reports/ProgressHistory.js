import { MISTAKE_CATEGORIES, RECITATION_CATEGORIES } from '@rehal/domain/corrections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, ChipGroup, Column, IconButton, Row, Section } from '../kit';
import { CategoryTotals } from './CategoryTotals';
import { ProgressLessons } from './ProgressLessons';
import { CHART_LESSON_COUNT, RateChart } from './RateChart';

/** The chart, the category totals and the lesson list, for one page of `lessons` at a time. */
export function ProgressHistory({ lessons }) {
  const { t } = useTranslation('reports');
  const [category, setCategory] = useState(null);
  // 0 is the latest page.
  const [pageIndex, setPageIndex] = useState(0);
  const endIndex = lessons.length - pageIndex * CHART_LESSON_COUNT;
  const pageLessons = lessons.slice(0, endIndex).slice(-CHART_LESSON_COUNT);
  const hasPages = lessons.length > CHART_LESSON_COUNT;
  return (
    <>
      <Section title={t('chart.title')}>
        <ChipGroup isScrollable>
          {[null, ...MISTAKE_CATEGORIES].map((value) => (
            <Chip
              key={String(value)}
              role="radio"
              label={t(value ? `categories.${value}` : 'progress.recitation')}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipGroup>
        <RateChart
          lessons={pageLessons}
          categories={category ? [category] : RECITATION_CATEGORIES}
        />
        <Row>
          <Column isFlexible>
            <AppText variant="caption" color="mutedText">
              {t('progress.chartHint')}
            </AppText>
          </Column>
          {hasPages && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('progress.earlier')}
                isDisabled={endIndex <= CHART_LESSON_COUNT}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('progress.later')}
                isDisabled={pageIndex === 0}
                onPress={() => setPageIndex(pageIndex - 1)}
              />
            </>
          )}
        </Row>
      </Section>
      <CategoryTotals lessons={pageLessons} />
      <ProgressLessons lessons={pageLessons} />
    </>
  );
}

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUnitsQuery } from '../../data/courses';
import { SPACING } from '../../theme';
import { joinLabels } from '../../utils/joinDetails';
import { AppText, Column, IconButton, QueryView, Row } from '../kit';
import { MouthExplorer } from './mouth/MouthExplorer';
import { LetterExplorer } from './study/LetterExplorer';
import { UnitPage } from './study/UnitPage';

// In points: how much stays visible above an item that is scrolled into view.
const SCROLL_MARGIN = 140;

function BoardUnit({ unit, board, selection, onChange }) {
  const { t } = useTranslation('courses');
  const pageCount = unit.pages.length;
  const pageIndex = Math.min(board.pageIndex, pageCount - 1);
  const turnPage = (step) => onChange({ ...board, pageIndex: pageIndex + step, pointedItem: null });
  return (
    <>
      <Row>
        {onChange && (
          <IconButton
            icon="chevron-back"
            label={t('common:previous')}
            isDisabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
        )}
        <Column isFlexible>
          <AppText isCentered variant="captionStrong" color="mutedText">
            {joinLabels([unit.title, t('position', { number: pageIndex + 1, total: pageCount })])}
          </AppText>
        </Column>
        {onChange && (
          <IconButton
            icon="chevron-forward"
            label={t('common:next')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => turnPage(1)}
          />
        )}
      </Row>
      <UnitPage page={unit.pages[pageIndex]} selection={selection} />
    </>
  );
}

function BoardContent({ board, selection, onChange }) {
  const unitsQuery = useUnitsQuery();
  if (board.kind === 'letters') return <LetterExplorer details={['forms']} selection={selection} />;
  if (board.kind === 'mouth') return <MouthExplorer selection={selection} />;
  return (
    <QueryView query={unitsQuery}>
      {(units) => (
        <BoardUnit
          unit={units[board.unitId]}
          board={board}
          selection={selection}
          onChange={onChange}
        />
      )}
    </QueryView>
  );
}

/**
 * Shows `board`, a value of `teachingBoardSchema`, and fills its parent. Without `onChange` it only
 * follows, and scrolls to each pointed item. Pointing makes no sound, so the tutor can speak over it.
 */
export function TeachingBoard({ board, onChange }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [pointedView, setPointedView] = useState(null);

  useEffect(() => {
    pointedView?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }, [pointedView]);

  const selection = {
    item: board.pointedItem,
    selectItem: (pointedItem) => onChange?.({ ...board, pointedItem }),
    itemRef: onChange ? null : setPointedView,
  };
  return (
    <ScrollView key={[board.kind, board.unitId, board.pageIndex].join()} ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <BoardContent board={board} selection={selection} onChange={onChange} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
});

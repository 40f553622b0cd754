import {
  CHECKLIST_ITEMS_COLLECTION,
  formatChecklistKey,
} from '@rehal/domain/sync/collections/checklistItems';
import { StyleSheet } from 'react-native';
import { useArticle } from '../../../hooks/shelf/useArticle';
import { useRecordValue } from '../../../hooks/useRecords';
import { useSelectionFeedback } from '../../../hooks/useSelectionFeedback';
import { saveValues } from '../../../store/records';
import { SPACING } from '../../../theme';
import { Column, Icon, ListCard, Touchable } from '../../kit';
import { ArticleText } from '../ArticleText';

const COLLECTION_NAME = CHECKLIST_ITEMS_COLLECTION.name;

function ChecklistItem({ id, text }) {
  const recordKey = formatChecklistKey({ articleId: useArticle().id, itemId: id });
  const isChecked = useRecordValue(COLLECTION_NAME, recordKey)?.isChecked ?? false;
  const handlePress = useSelectionFeedback(() =>
    saveValues(COLLECTION_NAME, { [recordKey]: { isChecked: !isChecked } }),
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={handlePress} style={styles.item}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size="large"
        color={isChecked ? 'primary' : 'strongBorder'}
      />
      <Column isFlexible>
        <ArticleText kind="secondary" color={isChecked ? 'mutedText' : 'text'}>
          {text}
        </ArticleText>
      </Column>
    </Touchable>
  );
}

export function ChecklistBlock({ items }) {
  return (
    <ListCard>
      {items.map((item) => (
        <ChecklistItem key={item.id} {...item} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});

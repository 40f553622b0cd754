import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useQuranTypography } from '../../../hooks/useQuranTypography';
import { SPACING } from '../../../theme';
import { AppText, Column, IconButton, Row } from '../../kit';
import { WordGlyphs } from '../../quran/WordGlyphs';
import { CorrectionChoices } from './CorrectionChoices';
import { CorrectionEditor } from './CorrectionEditor';

const WORD_FONT_SIZE = 24;

function WordPanel({ word, corrections, actions, headerAction, onClose }) {
  const { t } = useTranslation('reports');
  const typography = useQuranTypography({ fontSize: WORD_FONT_SIZE, spacing: 1 });
  const [editedId, setEditedId] = useState(null);
  const wordCorrections = corrections.filter(({ wordKey }) => wordKey === word.wordKey);
  const editedCorrection = wordCorrections.find(({ id }) => id === editedId);

  function handleAdd(fields) {
    setEditedId(actions.addCorrection({ wordKey: word.wordKey, ...fields }).id);
  }

  return (
    <>
      <Row gap="xs" style={styles.header}>
        <WordGlyphs word={word} typography={typography} />
        <Column isFlexible>
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {t('panel.location', { verseKey: word.verseKey, position: word.position })}
          </AppText>
        </Column>
        {headerAction}
        <IconButton icon="close" color="mutedText" label={t('common:close')} onPress={onClose} />
      </Row>
      <ScrollView
        key={editedId}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {editedCorrection ? (
          <CorrectionEditor
            word={word}
            correction={editedCorrection}
            actions={actions}
            onAddAnother={() => setEditedId(null)}
          />
        ) : (
          <CorrectionChoices
            wordKey={word.wordKey}
            corrections={wordCorrections}
            onAdd={handleAdd}
            onEdit={setEditedId}
          />
        )}
      </ScrollView>
    </>
  );
}

/**
 * Corrects `word` in one tap. `corrections` may include other words', and `actions` comes from
 * `useCorrectionActions`. `headerAction` is an optional control, such as a play button. The parent
 * supplies the surface and limits the height.
 */
export function CorrectionPanel(props) {
  return <WordPanel key={props.word.wordKey} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACING.md, paddingEnd: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg },
});

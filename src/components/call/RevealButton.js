import { revealNextWord } from '@rehal/domain/liveLessons/concealment';
import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../kit';

/** Reveals one more word to the student and points at it. `verses` is the passage on screen. */
export function RevealButton({ call, view, verses = [] }) {
  const { t } = useTranslation('call');

  function handlePress() {
    const wordKeys = verses.flatMap(({ words }) => words.map(({ wordKey }) => wordKey));
    const concealment = revealNextWord(view.concealment, view.pointer, wordKeys);
    const wordKey = concealment.lastRevealedKey;
    call.sendConcealment(concealment);
    call.sendPointer({ verseKey: getVerseKeyOfWord(wordKey), wordKey });
  }

  return (
    <Button
      isCompact
      icon="eye-outline"
      label={t('tools.revealWord')}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
});

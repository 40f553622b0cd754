import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTranslatedVersesQuery } from '../../../data/translatedVerses';
import { usePracticePlayer } from '../../../hooks/hifz/usePracticePlayer';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { SPACING } from '../../../theme';
import { Button, Column, FixedChrome, QueryView, Screen, SegmentedControl } from '../../kit';
import { MiniPlayer } from '../../listen/MiniPlayer';
import { GradeActions } from './GradeActions';
import { PlaybackActions } from './PlaybackActions';
import { PracticeVerses } from './PracticeVerses';

// "check" follows "recite", and shares its tab.
const TAB_STEPS = ['listen', 'read', 'recite'];
// The grades replace the button that reveals the text, so a double tap on it would choose one.
const GRADE_DELAY_MS = 400;

/** One attempt at `range`. `onGrade(grade, hintedVerseKeys)` ends it. */
export function PassagePractice({ range, initialStep, header, onGrade }) {
  const { t } = useTranslation('hifz');
  const versesQuery = useTranslatedVersesQuery(range);
  const { playVerses, stopPlayback } = usePracticePlayer(range);
  const [step, setStep] = useState(initialStep);
  const canGrade = useDebouncedValue(step, GRADE_DELAY_MS) === 'check';
  const [hintedWordKeys, setHintedWordKeys] = useState([]);
  const addHint = useCallback(({ wordKey }) => setHintedWordKeys((keys) => [...keys, wordKey]), []);

  function startStep(nextStep) {
    stopPlayback();
    setHintedWordKeys([]);
    setStep(nextStep);
  }

  function renderFooter() {
    if (step === 'recite') {
      return (
        <Button icon="eye-outline" label={t('practice.reveal')} onPress={() => setStep('check')} />
      );
    }
    if (step === 'check') {
      return (
        <GradeActions
          isDisabled={!canGrade}
          hasUsedHint={hintedWordKeys.length > 0}
          onGrade={(grade) => onGrade(grade, hintedWordKeys.map(getVerseKeyOfWord))}
        />
      );
    }
    const nextStep = TAB_STEPS[TAB_STEPS.indexOf(step) + 1];
    return <PlaybackActions step={step} onPlay={playVerses} onNext={() => startStep(nextStep)} />;
  }

  return (
    <Screen isScrollable={false} header={header} footer={renderFooter()}>
      <Column style={styles.tabs}>
        <FixedChrome>
          <SegmentedControl
            label={t('practice.steps')}
            options={TAB_STEPS.map((value) => ({ value, label: t(`practice.${value}.title`) }))}
            value={step === 'check' ? 'recite' : step}
            onChange={startStep}
          />
        </FixedChrome>
      </Column>
      <QueryView query={versesQuery}>
        {(verses) => (
          <PracticeVerses
            key={step}
            verses={verses}
            instruction={t(`practice.${step}.instruction`)}
            showsCaptions={step === 'listen'}
            showsCue={step === 'recite' || step === 'check'}
            isConcealed={step === 'recite'}
            hintedWordKeys={hintedWordKeys}
            onHint={addHint}
          />
        )}
      </QueryView>
      <MiniPlayer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

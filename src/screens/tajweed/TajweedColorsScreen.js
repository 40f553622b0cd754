import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Header,
  ListCard,
  QueryView,
  Screen,
  SwitchRow,
} from '../../components/kit';
import { QuranWord } from '../../components/quran/QuranWord';
import { WordFlow } from '../../components/quran/WordFlow';
import { TajweedLegend } from '../../components/tajweed/TajweedLegend';
import { WordRules } from '../../components/tajweed/WordRules';
import { useVersesQuery } from '../../data/verses';
import { useCourseTypography } from '../../hooks/tajweed/useCourseTypography';
import { updatePreferences, usePreferencesStore } from '../../store/preferences';

// The shortest verse that has every colour.
const SAMPLE_RANGE = { firstVerseKey: '15:56' };
const FONT_SIZE = 32;

export function TajweedColorsScreen() {
  const { t } = useTranslation('courses');
  const typography = useCourseTypography(FONT_SIZE);
  const showTajweed = usePreferencesStore((state) => state.showTajweed);
  const [selectedWord, setSelectedWord] = useState(null);
  const renderWord = (word) => (
    <QuranWord
      word={word}
      typography={typography}
      highlight={word === selectedWord ? 'active' : undefined}
      onPress={setSelectedWord}
    />
  );
  return (
    <Screen header={<Header title={t('colors.title')} />}>
      <Card>
        <TajweedLegend />
      </Card>
      <Card>
        <QueryView query={useVersesQuery(SAMPLE_RANGE)}>
          {(verses) => (
            <WordFlow isCentered verses={verses} typography={typography} renderWord={renderWord} />
          )}
        </QueryView>
        <AppText isCentered variant="caption" color="mutedText">
          {t('colors.hint')}
        </AppText>
      </Card>
      {selectedWord && <WordRules word={selectedWord} />}
      <ListCard>
        <SwitchRow
          title={t('colors.showInReader')}
          subtitle={t('colors.uthmaniOnly')}
          value={showTajweed}
          onChange={(value) => updatePreferences({ showTajweed: value })}
        />
      </ListCard>
    </Screen>
  );
}

import { spellSyllable } from '@rehal/domain/courses/readingSigns';
import { LETTER_IDS } from '@rehal/domain/tajweed/alphabet';
import { useTranslation } from 'react-i18next';
import { useSampleWordsQuery } from '../../../data/courses';
import { getSelectedValue } from '../../../hooks/tajweed/useStudySelection';
import { useDirection } from '../../../hooks/useDirection';
import { ListCard, QueryView } from '../../kit';
import { SampleWordRow } from './SampleWordRow';
import { GlyphTile, TileGrid } from './TileGrid';

const COLUMN_COUNT = 4;
const FONT_SIZE = 40;

function SyllableChart({ signId, words, selection }) {
  const { t } = useTranslation('courses');
  const showsLatinSounds = useDirection() === 'ltr';
  const letterIds = LETTER_IDS.filter((letterId) => letterId in words);
  const pointedId = letterIds.find(
    (letterId) => letterId === getSelectedValue(selection, 'syllable'),
  );
  const selectedId = pointedId ?? letterIds[0];
  return (
    <>
      <ListCard>
        <SampleWordRow title={t('letter.inWord')} word={words[selectedId]} />
      </ListCard>
      <TileGrid columnCount={COLUMN_COUNT}>
        {letterIds.map((letterId) => {
          const { text, sound } = spellSyllable(letterId, signId);
          const { wordKey } = words[letterId];
          return (
            <GlyphTile
              key={letterId}
              ref={letterId === pointedId ? selection.itemRef : null}
              text={text}
              caption={showsLatinSounds && sound}
              fontSize={FONT_SIZE}
              isSelected={letterId === selectedId}
              onPress={() => selection.selectItem(`syllable:${letterId}`, { wordKey })}
            />
          );
        })}
      </TileGrid>
    </>
  );
}

/** Every letter that the Quran has with one sign, each heard in a word. */
export function SyllableExplorer({ signId, selection }) {
  return (
    <QueryView query={useSampleWordsQuery(signId)}>
      {(words) => <SyllableChart signId={signId} words={words} selection={selection} />}
    </QueryView>
  );
}

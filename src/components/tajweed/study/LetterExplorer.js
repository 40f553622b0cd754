import { NO_SIGN } from '@rehal/domain/courses/readingSigns';
import { LETTER_CHARACTERS, LETTER_IDS } from '@rehal/domain/tajweed/alphabet';
import { useSampleWordsQuery } from '../../../data/courses';
import { useRuleLabels } from '../../../hooks/tajweed/useRuleLabels';
import { getSelectedValue } from '../../../hooks/tajweed/useStudySelection';
import { QueryView } from '../../kit';
import { LetterDetails } from './LetterDetails';
import { GlyphTile, TileGrid } from './TileGrid';

/** The fewer the letters, the larger they are drawn. */
function getGridLayout(letterCount) {
  if (letterCount <= 5) return { columnCount: letterCount, fontSize: 44 };
  if (letterCount <= 10) return { columnCount: Math.ceil(letterCount / 2), fontSize: 38 };
  return { columnCount: letterCount <= 15 ? 5 : 6, fontSize: 30 };
}

/** A chart of letters, by default the whole alphabet, above the details of the selected one. */
export function LetterExplorer({ letterIds = LETTER_IDS, details = [], selection }) {
  const { getLetterName } = useRuleLabels();
  const { columnCount, fontSize } = getGridLayout(letterIds.length);
  // The whole alphabet with hints is a recall exercise, in which a tap reveals a letter's name.
  const hidesNames = letterIds === LETTER_IDS && details.includes('hint');
  const pointedId = letterIds.find(
    (letterId) => letterId === getSelectedValue(selection, 'letter'),
  );
  const selectedId = pointedId ?? letterIds[0];
  return (
    <QueryView query={useSampleWordsQuery(NO_SIGN)}>
      {(words) => (
        <>
          <TileGrid columnCount={columnCount}>
            {letterIds.map((letterId) => (
              <GlyphTile
                key={letterId}
                ref={letterId === pointedId ? selection.itemRef : null}
                aria-label={getLetterName(letterId)}
                text={LETTER_CHARACTERS[letterId]}
                caption={hidesNames && letterId !== selectedId ? '?' : getLetterName(letterId)}
                fontSize={fontSize}
                isSelected={letterId === selectedId}
                onPress={() =>
                  selection.selectItem(`letter:${letterId}`, { wordKey: words[letterId].wordKey })
                }
              />
            ))}
          </TileGrid>
          <LetterDetails letterId={selectedId} word={words[selectedId]} details={details} />
        </>
      )}
    </QueryView>
  );
}

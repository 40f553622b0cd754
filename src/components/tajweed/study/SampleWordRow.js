import { getVerseKeyOfWord } from '@rehal/domain/verseKeys';
import { usePassagePlayer } from '../../../hooks/tajweed/usePassagePlayer';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { ListRow } from '../../kit';
import { PlayButton } from '../PlayButton';
import { ExampleWords } from './ExampleWords';

/** A Quran word in which a letter or a syllable is coloured and can be heard. */
export function SampleWordRow({ title, word }) {
  const player = usePassagePlayer();
  const { formatVerseRange } = useVerseLabels();
  return (
    <ListRow
      title={title}
      subtitle={formatVerseRange({ firstVerseKey: getVerseKeyOfWord(word.wordKey) })}
      leading={<PlayButton player={player} passage={{ wordKey: word.wordKey }} />}
      trailing={<ExampleWords words={[word]} />}
    />
  );
}

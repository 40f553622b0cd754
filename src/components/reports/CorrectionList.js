import { useTranslation } from 'react-i18next';
import { useCorrectionLabels } from '../../hooks/reports/useCorrectionLabels';
import { usePassagePlayer } from '../../hooks/tajweed/usePassagePlayer';
import { ListCard, ListRow, Section } from '../kit';
import { PlayButton } from '../tajweed/PlayButton';
import { CorrectedWord } from './CorrectedWord';

const WORD_FONT_SIZE = 24;

/** A note keeps its own writing direction, which may not be the app's. */
function isolateNote(note) {
  return note && `\u2068${note}\u2069`;
}

function PlayWordButton({ correction, title }) {
  const { t } = useTranslation('reports');
  const player = usePassagePlayer();
  const passage = { wordKey: correction.wordKey };
  return <PlayButton player={player} passage={passage} label={t('hearWord', { title })} />;
}

function renderPlayButton(props) {
  return <PlayWordButton {...props} />;
}

/** `renderAction({ correction, title })` replaces the button that plays the word. */
export function CorrectionRow({ correction, renderAction = renderPlayButton }) {
  const { getCorrectionTitle, describeCorrection } = useCorrectionLabels();
  const title = getCorrectionTitle(correction);
  return (
    <ListRow
      title={title}
      subtitle={[describeCorrection(correction), isolateNote(correction.note)]
        .filter(Boolean)
        .join('\n')}
      leading={renderAction({ correction, title })}
      trailing={<CorrectedWord correction={correction} fontSize={WORD_FONT_SIZE} />}
    />
  );
}

/** Renders nothing for an empty list. */
export function CorrectionList({ title, corrections, renderAction }) {
  if (corrections.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {corrections.map((correction) => (
          <CorrectionRow key={correction.id} correction={correction} renderAction={renderAction} />
        ))}
      </ListCard>
    </Section>
  );
}

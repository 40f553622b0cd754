import { MINUTE_MS, SECOND_MS } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { usePassagePlayer } from '../../hooks/tajweed/usePassagePlayer';
import { useRecorder } from '../../hooks/tajweed/useRecorder';
import { formatTimer } from '../../utils/formatters';
import { AppText, Button, Column, ListCard, ListRow } from '../kit';
import { PlayButton } from './PlayButton';
import { RecorderControls } from './recording/RecorderControls';

const MAX_WORDS_DURATION_MS = 30 * SECOND_MS;
const MAX_VERSES_DURATION_MS = 10 * MINUTE_MS;

function Comparison({ passage }) {
  const { t } = useTranslation('tajweed');
  const player = usePassagePlayer();
  const maxDurationMs = passage.firstVerseKey ? MAX_VERSES_DURATION_MS : MAX_WORDS_DURATION_MS;
  const recorder = useRecorder({ maxDurationMs });
  const { recording } = recorder;
  const isIdle = recorder.status === 'idle';

  async function playBoth() {
    if (await player.playPassage(passage)) await player.playPassage(recording);
  }

  return (
    <Column gap="sm">
      <ListCard>
        <ListRow
          title={t('compare.reciter')}
          subtitle={t('compare.reciterHint')}
          leading={
            <PlayButton
              player={player}
              passage={passage}
              label={t('compare.hearReciter')}
              isDisabled={!isIdle}
            />
          }
        />
        <ListRow
          title={t('compare.mine')}
          subtitle={recording ? formatTimer(recording.durationMs) : t('compare.mineHint')}
          leading={
            <PlayButton
              player={player}
              passage={recording}
              label={t('compare.hearMine')}
              isDisabled={!isIdle || !recording}
            />
          }
        />
      </ListCard>
      {isIdle && recording && (
        <Button icon="swap-vertical" label={t('compare.playBoth')} onPress={playBoth} />
      )}
      <RecorderControls recorder={recorder} recordLabel={t('compare.record')} />
      <AppText isCentered variant="caption" color="mutedText">
        {t('compare.privacy')}
      </AppText>
    </Column>
  );
}

/**
 * Hear the reciter, record, and play the two in turn. `passage` is `{ wordKey }`,
 * `{ firstWordKey, lastWordKey }` or `{ firstVerseKey, lastVerseKey }`; a new one starts afresh.
 */
export function RecordAndCompare({ passage }) {
  return <Comparison key={JSON.stringify(passage)} passage={passage} />;
}

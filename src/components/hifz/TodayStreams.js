import { STREAM_NAMES } from '@rehal/domain/hifz/streams';
import { useTranslation } from 'react-i18next';
import { useWordCountsQuery } from '../../data/wordCounts';
import { useHifzLabels } from '../../hooks/hifz/useHifzLabels';
import { joinDetails } from '../../utils/joinDetails';
import { Icon, ListCard, ListRow } from '../kit';

const STREAM_TILES = {
  new: { icon: 'sparkles-outline', tone: 'primary' },
  recent: { icon: 'refresh-outline', tone: 'accent' },
  older: { icon: 'albums-outline', tone: 'audio' },
};

function StreamRow({ name, ranges, isDone, onOpen }) {
  const { t } = useTranslation('hifz');
  const { formatPassage } = useHifzLabels();
  const wordCount = useWordCountsQuery(ranges).data?.reduce((sum, count) => sum + count);
  const rangeText = formatPassage(ranges[0]);
  return (
    <ListRow
      {...STREAM_TILES[name]}
      title={joinDetails([t(`streams.${name}.title`), rangeText])}
      subtitle={joinDetails([
        ranges.length > 1 && t('streams.morePassages', { count: ranges.length - 1 }),
        isDone && t('streams.done'),
        !isDone && ranges.length === 1 && t(`streams.${name}.hint`),
        !isDone && wordCount && t('streams.wordCount', { count: wordCount }),
      ])}
      trailing={isDone ? <Icon name="checkmark-circle" size="large" color="primary" /> : undefined}
      onPress={() => onOpen(ranges, name)}
    />
  );
}

/** `onOpen(ranges, streamName)` gets a stream's pending ranges, or its finished ones once it is done. */
export function TodayStreams({ streams, onOpen }) {
  const { t } = useTranslation('hifz');
  return (
    <ListCard>
      {STREAM_NAMES.map((name) => {
        const { pendingRanges, doneRanges } = streams[name];
        const isDone = pendingRanges.length === 0;
        const ranges = isDone ? doneRanges : pendingRanges;
        return ranges.length > 0 ? (
          <StreamRow key={name} name={name} ranges={ranges} isDone={isDone} onOpen={onOpen} />
        ) : (
          <ListRow
            key={name}
            {...STREAM_TILES[name]}
            title={t(`streams.${name}.title`)}
            subtitle={t(`streams.${name}.empty`)}
          />
        );
      })}
    </ListCard>
  );
}

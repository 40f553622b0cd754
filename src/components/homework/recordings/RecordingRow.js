import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '../../../hooks/useFormatters';
import { getServerNowMs } from '../../../store/serverClock';
import { formatTimer } from '../../../utils/formatters';
import { joinDetails } from '../../../utils/joinDetails';
import { ListRow } from '../../kit';

/** Opens `recording`. The optional `detail` precedes its day and its length. */
export function RecordingRow({ recording: { id, audio, submittedAt }, detail, ...rowProps }) {
  const { navigate } = useNavigation();
  const day = useFormatters().formatRelativeDay(submittedAt, getServerNowMs());
  return (
    <ListRow
      subtitle={joinDetails([detail, day, formatTimer(audio.durationMs)])}
      onPress={() => navigate('Recording', { recordingId: id })}
      {...rowProps}
    />
  );
}

import { View } from 'react-native';
import { usePlaybackFailure } from '../../hooks/listen/usePlaybackFailure';
import { Notice } from '../kit';

export function PlaybackNotice({ style }) {
  const failure = usePlaybackFailure();
  if (!failure) return null;
  return (
    <View role="alert" style={style}>
      <Notice tone="warning" icon="alert-circle" {...failure} />
    </View>
  );
}

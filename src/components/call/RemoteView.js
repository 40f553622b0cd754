import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createStyleHook } from '../../theme';
import { AppText, Avatar, Column } from '../kit';

/** Returns "on" while the other person's video is showing, and otherwise why it is not. */
function getRemoteState({ view, isSignallingConnected, isPeerPresent, isMediaConnected, peer }) {
  if (peer && isMediaConnected) return peer.video;
  if (!isSignallingConnected) return view ? 'reconnecting' : 'connecting';
  if (isPeerPresent) return 'connecting';
  return peer ? 'dropped' : 'waiting';
}

export function RemoteView({ call, person, isEnlarged }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const stream = useStore(call.store, (state) => state.remoteStream);
  const trackId = useStore(call.store, (state) => state.remoteVideoTrackId);
  const remoteState = useStore(call.store, getRemoteState);
  return (
    <>
      {stream && (
        <call.VideoView
          testID="remote-video"
          stream={stream}
          trackId={trackId}
          // Filling the short stage would crop an upright face to a strip.
          objectFit={isEnlarged ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {remoteState !== 'on' && (
        <Column gap="xs" style={styles.placeholder}>
          <Avatar
            name={person.name}
            photoUrl={person.photoUrl}
            size={isEnlarged ? 'huge' : 'medium'}
          />
          <AppText
            isCentered
            aria-live="polite"
            variant="caption"
            color="onStage"
            numberOfLines={1}
          >
            {t(`remote.${remoteState}`)}
          </AppText>
        </Column>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.stageSurface,
  },
}));

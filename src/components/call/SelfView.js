import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isCameraOn } from '../../services/call/localMedia';
import { createStyleHook } from '../../theme';
import { Avatar } from '../kit';

export function SelfView({ call, lesson, avatarSize, style }) {
  const styles = useStyles();
  const stream = useStore(call.store, (state) => isCameraOn(state) && state.localStream);
  const isFrontCamera = useStore(call.store, (state) => state.isFrontCamera);
  const name = lesson.role === 'tutor' ? lesson.tutor.displayName : lesson.learnerName;
  return (
    <View style={[styles.frame, style]}>
      {stream ? (
        <call.VideoView
          isSelfView
          testID="local-video"
          stream={stream}
          isMirrored={isFrontCamera}
          objectFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Avatar name={name} size={avatarSize} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.stage,
    pointerEvents: 'none',
  },
}));

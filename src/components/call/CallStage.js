import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useLessonLabels } from '../../hooks/lessons/useLessonLabels';
import { createStyleHook, RADIUS, SPACING } from '../../theme';
import { Icon, Touchable } from '../kit';
import { CallStatusPill } from './CallStatusPill';
import { RemoteView } from './RemoteView';
import { SelfView } from './SelfView';
import { StagePill } from './StagePill';

// Fractions of the window's height.
const COMPACT_FRACTION = 0.18;
const ENLARGED_FRACTION = 0.5;
// In points.
const MIN_HEIGHT = 128;

export function CallStage({ call, lesson }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const person = useLessonLabels().getOtherPerson(lesson);
  const isPeerMuted = useStore(call.store, ({ peer }) => peer?.isMicrophoneOn === false);
  const height = useWindowDimensions().height * (isEnlarged ? ENLARGED_FRACTION : COMPACT_FRACTION);
  return (
    <View style={[styles.stage, { height }]}>
      <RemoteView call={call} person={person} isEnlarged={isEnlarged} />
      <Touchable
        aria-label={t(isEnlarged ? 'shrinkVideo' : 'enlargeVideo')}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.sizeMark}>
          <Icon name={isEnlarged ? 'contract' : 'expand'} size="small" color="onStage" />
        </View>
      </Touchable>
      <CallStatusPill call={call} lesson={lesson} style={[styles.pill, styles.status]} />
      <StagePill
        text={isPeerMuted ? t('peerMuted', { name: person.name }) : person.name}
        style={[styles.pill, styles.name]}
      >
        {isPeerMuted && <Icon name="mic-off" size="tiny" color="onStage" />}
      </StagePill>
      <SelfView
        call={call}
        lesson={lesson}
        avatarSize="small"
        style={[styles.self, isEnlarged && styles.largeSelf]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stage: {
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.stageSurface,
  },
  pill: { position: 'absolute', start: SPACING.sm, maxWidth: '70%', pointerEvents: 'none' },
  status: { top: SPACING.sm },
  name: { bottom: SPACING.sm },
  sizeMark: {
    position: 'absolute',
    end: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.stage,
  },
  self: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    width: 60,
    height: 80,
    borderRadius: RADIUS.small,
  },
  largeSelf: { width: 96, height: 128 },
}));

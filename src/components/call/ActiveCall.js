import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useCallCorrections } from '../../api/corrections';
import { createStyleHook, SPACING } from '../../theme';
import { Column, FixedChrome, LoadingState } from '../kit';
import { CallControls } from './CallControls';
import { CallStage } from './CallStage';
import { StudentWorkspace } from './StudentWorkspace';
import { TutorWorkspace } from './TutorWorkspace';

const WORKSPACES = { tutor: TutorWorkspace, student: StudentWorkspace };

function Workspace({ call, lesson }) {
  const view = useStore(call.store, (state) => state.view);
  const corrections = useCallCorrections(lesson);
  const RoleWorkspace = WORKSPACES[lesson.role];
  return <RoleWorkspace call={call} lesson={lesson} view={view} corrections={corrections} />;
}

function WorkspaceLoader({ call, lesson }) {
  const hasJoined = useStore(call.store, ({ view }) => view !== null);
  // A deferred first render yields to the signalling events that set up the media.
  const canRender = useDeferredValue(hasJoined, false);
  return hasJoined && canRender ? <Workspace call={call} lesson={lesson} /> : <LoadingState />;
}

export function ActiveCall({ call, lesson }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  const isFocused = useIsFocused();
  return (
    <Column isFlexible style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <FixedChrome>
        <Column gap="sm" style={[styles.stage, { paddingTop }]}>
          <CallStage call={call} lesson={lesson} />
          <CallControls call={call} lesson={lesson} />
        </Column>
      </FixedChrome>
      <Column isFlexible>
        <WorkspaceLoader call={call} lesson={lesson} />
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.background },
  stage: { padding: SPACING.sm, backgroundColor: colors.stage },
}));

import { SECOND_MS } from '@rehal/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRecordStore } from '../../store/records';
import { requestSync, selectUnsentEntries } from '../../store/sync';
import { useIsSignedIn } from '../useSession';

// Changes made in quick succession share one request.
const CHANGE_DELAY_MS = SECOND_MS;

/** Requests a sync on sign-in, on leaving or returning to the app, on reconnect and after a change. */
export function useSyncTriggers() {
  const isSignedIn = useIsSignedIn();
  const hasUnsentEntries = useRecordStore((state) => selectUnsentEntries(state).length > 0);

  useEffect(() => {
    if (isSignedIn) requestSync();
  }, [isSignedIn]);
  useEffect(() => focusManager.subscribe(requestSync), []);
  useEffect(() => onlineManager.subscribe(requestSync), []);
  useEffect(() => {
    if (!hasUnsentEntries) return undefined;
    const timer = setTimeout(requestSync, CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasUnsentEntries]);
}

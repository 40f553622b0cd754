import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { signOut } from '../../store/session';
import { requestSync, useSyncProgressStore } from '../../store/sync';
import { showToast } from '../../store/toast';
import { usePlayerControls } from '../listen/usePlayerControls';

/** Returns `leaveAccount(message)`, which removes the account from the phone and its memory. */
export function useLeaveAccount() {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { stopPlayback } = usePlayerControls();

  return async (message) => {
    stopPlayback();
    navigation.popToTop();
    await signOut(services);
    queryClient.getMutationCache().clear();
    useSyncProgressStore.setState({ error: null });
    // Starts the sender, which revokes the session.
    requestSync();
    showToast(message);
  };
}

import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../services/ServicesContext';
import { signOut } from '../../store/session';
import { requestSync } from '../../store/sync';
import { showToast } from '../../store/toast';

/** Returns `leaveAccount(message)`, which removes the account from the phone. */
export function useLeaveAccount() {
  const services = useServices();
  const navigation = useNavigation();

  return async (message) => {
    navigation.popToTop();
    await signOut(services);
    // Starts the sender, which revokes the session.
    requestSync();
    showToast(message);
  };
}

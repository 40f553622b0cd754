import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../store/toast';

/** Closes the screen after the render in which `isSaved` has turned its discard guard off. */
export function useCloseWhenSaved(isSaved, toastMessage) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isSaved) return;
    showToast(toastMessage);
    navigation.goBack();
  }, [isSaved, toastMessage, navigation]);
}

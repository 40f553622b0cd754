import { TextInput } from 'react-native';
import './preview.css';

// The bottom sheet's text input calls this function, which react-native-web has by its old name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

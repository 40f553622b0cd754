import { TextInput } from 'react-native';
import './preview.css';

// The bottom sheet's text input calls this function, which react-native-web has by its old name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

// On a phone, a swipe cancels the press of the row that it drags. A browser clicks the row anyway.
const MAX_CLICK_DISTANCE = 10;
let pointerDownX = 0;
addEventListener('pointerdown', ({ clientX }) => (pointerDownX = clientX), { capture: true });
addEventListener(
  'click',
  (event) => {
    const isFromPointer = event.detail > 0;
    const distance = Math.abs(event.clientX - pointerDownX);
    if (isFromPointer && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  },
  { capture: true },
);

import { AppText } from './AppText';
import { DirectionView } from './Layout';

// The first letter of the text is in the Arabic script.
const RIGHT_TO_LEFT_PATTERN = /^[^a-z\u00c0-\u052f]*[\u0621-\u06d3]/i;

/** Text that a user wrote, laid out in its own direction, which may not be the app's. */
export function UserText({ children, ...textProps }) {
  const direction = RIGHT_TO_LEFT_PATTERN.test(children) ? 'rtl' : 'ltr';
  return (
    <DirectionView direction={direction}>
      <AppText style={{ writingDirection: direction }} {...textProps}>
        {children}
      </AppText>
    </DirectionView>
  );
}

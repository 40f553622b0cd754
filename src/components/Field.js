import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** The label, hint, counter and error around any form control. */
export function Field({ label, hint, counter, error, children }) {
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="captionStrong">{label}</AppText>
        </Column>
        {counter && (
          <AppText variant="caption" color="mutedText">
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

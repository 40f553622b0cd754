import { APP_LANGUAGES } from '@rehal/domain/languages';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { DirectionView } from '../Layout';

/** A paragraph laid out in the direction of its own `language`, which may not be the app's. */
export function ContentText({ language, style, ...textProps }) {
  const { direction } = APP_LANGUAGES[language];
  return (
    <DirectionView direction={direction}>
      <AppText accessibilityLanguage={language} style={[styles[direction], style]} {...textProps} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  // Arabic script needs a larger size, and room for its vowel marks.
  rtl: { writingDirection: 'rtl', fontSize: 17, lineHeight: 30 },
});

import { useCourseLanguage } from '../../../data/courses';
import { TYPOGRAPHY } from '../../../theme';
import { ContentText } from '../../quran/ContentText';

/** A unit's own text, in the direction of its language: English stays left to right in Urdu. */
export function CourseText({ variant = 'body', style, ...textProps }) {
  const language = useCourseLanguage();
  return <ContentText language={language} style={[TYPOGRAPHY[variant], style]} {...textProps} />;
}

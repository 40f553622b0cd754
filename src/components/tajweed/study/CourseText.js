import { APP_LANGUAGES } from '@rehal/domain/languages';
import { useCourseLanguage } from '../../../data/courses';
import { DirectionContext } from '../../../hooks/useDirection';
import { AppText, DirectionView } from '../../kit';

/** A unit's own text, in the direction of its language: English stays left to right in Urdu. */
export function CourseText(textProps) {
  const { direction } = APP_LANGUAGES[useCourseLanguage()];
  return (
    <DirectionContext value={direction}>
      <DirectionView direction={direction}>
        <AppText {...textProps} />
      </DirectionView>
    </DirectionContext>
  );
}

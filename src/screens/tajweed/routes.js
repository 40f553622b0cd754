import { ArticulationPointsScreen } from './ArticulationPointsScreen';
import { CoursesScreen } from './CoursesScreen';
import { CourseUnitScreen } from './CourseUnitScreen';
import { LetterChartScreen } from './LetterChartScreen';
import { TajweedColorsScreen } from './TajweedColorsScreen';

export const TAJWEED_ROUTES = [
  { name: 'Courses', getComponent: () => CoursesScreen, link: 'courses' },
  { name: 'CourseUnit', getComponent: () => CourseUnitScreen, link: 'courses/:unitId' },
  { name: 'LetterChart', getComponent: () => LetterChartScreen, link: 'letters' },
  {
    name: 'ArticulationPoints',
    getComponent: () => ArticulationPointsScreen,
    link: 'articulation-points',
  },
  { name: 'TajweedColors', getComponent: () => TajweedColorsScreen, link: 'tajweed-colours' },
];

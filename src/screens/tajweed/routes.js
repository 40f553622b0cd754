import { ArticulationPointsScreen } from './ArticulationPointsScreen';
import { CoursesScreen } from './CoursesScreen';
import { CourseUnitScreen } from './CourseUnitScreen';
import { LetterChartScreen } from './LetterChartScreen';
import { TajweedColorsScreen } from './TajweedColorsScreen';

export const TAJWEED_ROUTES = [
  { name: 'Courses', component: CoursesScreen, link: 'courses' },
  { name: 'CourseUnit', component: CourseUnitScreen, link: 'courses/:unitId' },
  { name: 'LetterChart', component: LetterChartScreen, link: 'letters' },
  { name: 'ArticulationPoints', component: ArticulationPointsScreen, link: 'articulation-points' },
  { name: 'TajweedColors', component: TajweedColorsScreen, link: 'tajweed-colours' },
];

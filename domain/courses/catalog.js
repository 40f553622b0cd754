/** The unit ids of each course, in order. A unit's text is in content/courses/units/<id>.yaml. */
export const COURSE_UNIT_IDS = {
  reading: [
    'letters',
    'joined-letters',
    'short-vowels',
    'tanwin',
    'standing-vowels',
    'long-vowels',
    'sukun',
    'shaddah',
    'opening-letters',
    'first-verses',
  ],
  tajweed: [
    'etiquette',
    'articulation-points',
    'heavy-and-light',
    'qalqalah',
    'ghunnah',
    'nun-sakinah',
    'mim-sakinah',
    'assimilation',
    'madd',
    'hamzat-al-wasl',
    'stopping',
    'special-places',
  ],
};

/** The languages in which the units are written. */
export const COURSE_LANGUAGES = ['en', 'ar'];
export const COURSE_IDS = Object.keys(COURSE_UNIT_IDS);
export const UNIT_IDS = Object.values(COURSE_UNIT_IDS).flat();

/** `unitNumber` is 1-based. `nextUnitId` is undefined for the last unit of a course. */
export function locateUnit(unitId) {
  const courseId = COURSE_IDS.find((id) => COURSE_UNIT_IDS[id].includes(unitId));
  const unitIds = COURSE_UNIT_IDS[courseId];
  const unitNumber = unitIds.indexOf(unitId) + 1;
  return { courseId, unitNumber, unitCount: unitIds.length, nextUnitId: unitIds[unitNumber] };
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyScore, getCurrentCourseId, summarizeCourse } from '@rehal/domain/courses/progress';
import { COURSE_PROGRESS_COLLECTION } from '@rehal/domain/sync/collections/courseProgress';

test('a weaker attempt keeps the best score', () => {
  assert.deepEqual(applyScore({ pageIndex: 3, bestScore: 5 }, 2), { pageIndex: 0, bestScore: 5 });
});

test('the next unit is the first one with fewer than four correct answers', () => {
  const progressByUnitId = {
    etiquette: { bestScore: 4 },
    'articulation-points': { bestScore: 3 },
    madd: { bestScore: 5 },
  };
  assert.deepEqual(summarizeCourse('tajweed', progressByUnitId), {
    unitCount: 12,
    completedCount: 2,
    isStarted: true,
    nextUnitId: 'articulation-points',
  });
});

test('a learner who has begun the letters is on the reading course', () => {
  assert.equal(getCurrentCourseId({ letters: { pageIndex: 1, bestScore: null } }), 'reading');
});

test('a progress key needs a learner and an existing unit', () => {
  const keys = ['self/madd', 'madd', 'self/unknown', 'a/b/madd'];
  assert.deepEqual(keys.filter(COURSE_PROGRESS_COLLECTION.isKey), ['self/madd']);
});

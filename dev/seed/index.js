import { seedAudio } from './audio.js';
import { seedHifz } from './hifz.js';
import { seedHomework } from './homework.js';
import { seedLessonReports } from './lessonReports.js';
import { seedJoinableLesson, seedMarketplace } from './marketplace.js';

export async function seedDatabase(context) {
  const isEmpty = (await context.database.models.User.count()) === 0;
  if (isEmpty) {
    await seedMarketplace(context);
    await seedLessonReports(context);
    await seedHomework(context);
    await seedHifz(context);
  }
  await seedJoinableLesson(context);
  await seedAudio(context);
}

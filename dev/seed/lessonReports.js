export async function seedLessonReports() {}

import { bookLesson, createStudent, createTutor } from './marketplace.js';
import { startTestServer } from './testServer.js';

/** A test server with one tutor and one student. Other options go to `createTutor`. */
export async function startMarketplace(testContext, { serverOptions, ...tutorOptions } = {}) {
  const server = await startTestServer(testContext, serverOptions);
  const [tutor, student] = await Promise.all([
    createTutor(server, tutorOptions),
    createStudent(server),
  ]);
  return { server, tutor, student };
}

/** The same, with a paid lesson. By default it costs 800 and starts on 2027-03-03 at 08:00 UTC. */
export async function startWithLesson(testContext, { bookingFields, ...options } = {}) {
  const { server, tutor, student } = await startMarketplace(testContext, options);
  return {
    server,
    tutor,
    student,
    lesson: await bookLesson(server, student, tutor, bookingFields),
  };
}

import { randomUUID } from 'node:crypto';
import { SIGNALLING_PATH } from '@rehal/domain/liveLessons/signalling';
import { io } from 'socket.io-client';
import { bookLesson, createStudent, createTutor } from './marketplace.js';

export function createStatus(overrides) {
  return {
    connectionId: randomUUID(),
    isMicrophoneOn: true,
    video: 'on',
    isFollowing: true,
    isMediaConnected: true,
    ...overrides,
  };
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Resolves to the `joined` payload plus `socket`, or rejects with the refusal's `{ code }`. */
export function connectSocket({ url }, auth) {
  const socket = io(url, {
    path: SIGNALLING_PATH,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { clientId: randomUUID(), status: createStatus(), ...auth },
  });
  return new Promise((resolve, reject) => {
    socket.once('joined', (payload) => resolve({ socket, ...payload }));
    socket.once('connect_error', (error) => {
      socket.disconnect();
      reject(Object.assign(error, error.data));
    });
  });
}

export async function getCallToken(participant, lesson) {
  const { body } = await participant.api.post(`/lessons/${lesson.id}/call-token`).expect(200);
  return body.token;
}

export async function joinRoom(server, participant, lesson, auth) {
  return connectSocket(server, { token: await getCallToken(participant, lesson), ...auth });
}

/** Books a paid 30-minute lesson between two new accounts and sets the clock to its start. */
export async function createStartingLesson(server) {
  const tutor = await createTutor(server);
  const student = await createStudent(server);
  const lesson = await bookLesson(server, student, tutor);
  await server.setClock(lesson.startAt);
  return { server, tutor, student, lesson };
}

/** Like `createStartingLesson`, with both people in the room and their media connected. */
export async function createLiveLesson(server) {
  const { tutor, student, lesson } = await createStartingLesson(server);
  const { socket: tutorSocket } = await joinRoom(server, tutor, lesson);
  const { socket: studentSocket } = await joinRoom(server, student, lesson);
  return { server, tutor, student, lesson, tutorSocket, studentSocket };
}

/** Returns the supertest request. `fields` override a makhraj correction of the word 113:2:4. */
export function putCorrection(tutor, lesson, { id = randomUUID(), ...fields } = {}) {
  const defaults = { learnerId: lesson.learnerId, lessonId: lesson.id };
  return tutor.api
    .put(`/corrections/${id}`)
    .send({ ...defaults, wordKey: '113:2:4', category: 'makhraj', ...fields });
}

export async function addCorrection(tutor, lesson, fields) {
  return (await putCorrection(tutor, lesson, fields).expect(200)).body.correction;
}

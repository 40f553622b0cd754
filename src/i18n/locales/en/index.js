import account from './account.json';
import admin from './admin.json';
import call from './call.json';
import common from './common.json';
import courses from './courses.json';
import errors from './errors.json';
import hifz from './hifz.json';
import homework from './homework.json';
import lessons from './lessons.json';
import listen from './listen.json';
import messages from './messages.json';
import onboarding from './onboarding.json';
import prayer from './prayer.json';
import reader from './reader.json';
import reports from './reports.json';
import shelf from './shelf.json';
import signIn from './signIn.json';
import tajweed from './tajweed.json';
import teaching from './teaching.json';
import tutors from './tutors.json';
import validation from './validation.json';

export const ENGLISH_MESSAGES = {
  account,
  admin,
  call,
  common,
  courses,
  errors,
  hifz,
  homework,
  lessons,
  listen,
  messages,
  onboarding,
  prayer,
  reader,
  reports,
  shelf,
  signIn,
  tajweed,
  teaching,
  tutors,
  validation,
};

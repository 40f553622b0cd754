import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { normalizeSearchText } from '@rehal/domain/textInput';
import { storeFile } from '@rehal/server/fileStorage.js';
import { Duration } from 'luxon';
import { TEST_LOGINS } from '../../testLogins.js';
import { STUDENTS, TUTORS } from './people.js';

const CERTIFICATE_PATH = path.join(import.meta.dirname, 'certificate.png');

function buildRules({ weekdays, hours }) {
  const ranges = hours.map((range) =>
    range.split('-').map((time) => Duration.fromISOTime(time).as('minutes')),
  );
  return weekdays.flatMap((weekday) =>
    ranges.map(([startMin, endMin]) => ({ weekday, startMin, endMin })),
  );
}

function buildProfile(tutor, user) {
  const [rate30Minor, rate45Minor, rate60Minor] = tutor.rates;
  return {
    ...tutor,
    userId: user.id,
    searchName: normalizeSearchText(user.displayName),
    verifiedIjazah: tutor.isVerified ? tutor.ijazah : null,
    rate30Minor,
    rate45Minor,
    rate60Minor,
    rules: buildRules(tutor),
    slotsIndexedAt: user.createdAt,
    createdAt: user.createdAt,
  };
}

/** Returns the profiles in the order of TUTORS. */
export async function seedTutors({ database, clock }, transaction) {
  const { TutorProfile, User } = database.models;
  const userRows = TUTORS.map((tutor) => ({ ...tutor, isTutor: true, createdAt: clock.getNow() }));
  const users = await User.bulkCreate(userRows, { transaction });
  const profileRows = TUTORS.map((tutor, index) => buildProfile(tutor, users[index]));
  return TutorProfile.bulkCreate(profileRows, { transaction });
}

/** Returns the parent's two children, and the learners of STUDENTS as `adults`. */
export async function seedLearners({ database, clock }, transaction) {
  const { Learner, User } = database.models;
  const createdAt = clock.getNow();
  const userRows = [TEST_LOGINS.parent, ...STUDENTS].map((person) => ({ ...person, createdAt }));
  const [parent, ...students] = await User.bulkCreate(userRows, { transaction });
  const [maryam, yusuf, ...adults] = await Learner.bulkCreate(
    [
      ...['Maryam', 'Yusuf'].map((label) => ({ userId: parent.id, label, createdAt })),
      ...students.map(({ id }) => ({ id, userId: id, isChild: false, createdAt })),
    ],
    { transaction },
  );
  await Learner.create(
    { id: parent.id, userId: parent.id, isChild: false, createdAt },
    { transaction },
  );
  return { maryam, yusuf, adults };
}

export async function seedPendingCertificate(context) {
  const where = { certificateStatus: 'pending' };
  const profile = await context.database.models.TutorProfile.findOne({ where });
  const buffer = await readFile(CERTIFICATE_PATH);
  const file = { ownerId: profile.userId, buffer, extension: 'png' };
  await storeFile(context, file, (certificateKey, transaction) =>
    profile.update({ certificateKey, certificateMimeType: 'image/png' }, { transaction }),
  );
}

import { useTranslation } from 'react-i18next';
import { getServerNowMs } from '../../store/serverClock';
import { useFormatters } from '../useFormatters';

export function useLessonLabels() {
  const { t } = useTranslation('lessons');
  const { formatDate, formatRelativeDay, formatTime } = useFormatters();

  function getOtherAccount({ role, tutor, student }) {
    const { id, tz, photoUrl, displayName } = role === 'tutor' ? student : tutor;
    const isDeleted = displayName === null;
    return { id, tz, photoUrl, isDeleted, name: isDeleted ? t('deletedAccount') : displayName };
  }

  /** The other account, which for a tutor goes by the name of the lesson's learner. */
  function getOtherPerson(lesson) {
    const account = getOtherAccount(lesson);
    return lesson.role === 'tutor'
      ? { ...account, name: lesson.learnerLabel ?? account.name }
      : account;
  }

  /** "Tajweed with Amina Hassan" for a student, and the learner's name for a tutor. */
  function getLessonTitle(lesson) {
    const { name } = getOtherPerson(lesson);
    if (lesson.role === 'tutor') return name;
    return t([`titles.${lesson.speciality}`, 'titles.general'], { name });
  }

  return {
    getOtherAccount,
    getOtherPerson,
    getLessonTitle,
    /** "Mon 11 Jan, 17:00". */
    formatDateTime: (instant) =>
      t('dateTime', { date: formatDate(instant, 'short'), time: formatTime(instant) }),
    /** "Today, 17:00 – 17:30". */
    formatLessonTime: ({ startAt, endAt }) =>
      t('dateTime', {
        date: formatRelativeDay(startAt, getServerNowMs()),
        time: `${formatTime(startAt)} – ${formatTime(endAt)}`,
      }),
    /** "19:00 for Amina", with the weekday when it differs. null when both clocks agree. */
    formatOtherLocalTime(instant, { name, tz }) {
      const time = formatTime(instant, tz);
      const weekday = formatDate(instant, 'shortWeekday', tz);
      const isSameDay = weekday === formatDate(instant, 'shortWeekday');
      if (isSameDay && time === formatTime(instant)) return null;
      return t('timeFor', { name, time: isSameDay ? time : `${weekday} ${time}` });
    },
  };
}

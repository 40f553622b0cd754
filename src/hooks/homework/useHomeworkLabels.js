import { getAssignmentStatus } from '@rehal/domain/homework/assignments';
import { getLocalDate } from '@rehal/domain/prayer/calendar';
import { DAY_MS, DAYS_PER_WEEK } from '@rehal/domain/time';
import { useTranslation } from 'react-i18next';
import { useUnitsQuery } from '../../data/courses';
import { getServerNowMs } from '../../store/serverClock';
import { joinLabels } from '../../utils/joinDetails';
import { useRuleLabels } from '../tajweed/useRuleLabels';
import { useFormatters } from '../useFormatters';
import { useVerseLabels } from '../useVerseLabels';

export function useHomeworkLabels() {
  const { t } = useTranslation('homework');
  const { formatDate, viewerTz } = useFormatters();
  const { formatVerseRange } = useVerseLabels();
  const { getRuleName } = useRuleLabels();
  const { data: units } = useUnitsQuery();

  const getUnitTitle = (unitId) => units?.[unitId].title ?? '';

  /** "Record Al-Falaq 1–5". */
  function getAssignmentTitle({ kind, range, unitId }) {
    if (kind === 'unit') return t('titles.unit', { unit: getUnitTitle(unitId) });
    return range ? t(`titles.${kind}`, { range: formatVerseRange(range) }) : t(`kinds.${kind}`);
  }

  function formatDueDate(dueDate) {
    const today = getLocalDate(getServerNowMs(), viewerTz);
    const dayCount = (Date.parse(dueDate) - Date.parse(today)) / DAY_MS;
    if (dayCount === 0) return t('due.today');
    if (dayCount === 1) return t('due.tomorrow');
    const styleName = dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth';
    return t(dayCount < 0 ? 'due.past' : 'due.later', {
      day: formatDate(dueDate, styleName, 'UTC'),
    });
  }

  /** "Due Monday · Focus on Qalqalah", or the status once there is work. */
  function describeAssignment(assignment) {
    const { kind, dueDate, focusRuleId } = assignment;
    const status = getAssignmentStatus(assignment);
    if (status === 'completed' && kind === 'record') return t('statuses.accepted');
    if (status !== 'open') return t(`statuses.${status}`);
    const focus = focusRuleId && t('focus', { rule: getRuleName(focusRuleId) });
    return joinLabels([formatDueDate(dueDate), focus]);
  }

  return { getUnitTitle, getAssignmentTitle, formatDueDate, describeAssignment };
}

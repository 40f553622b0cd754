import { getDefaultSeverity } from '@rehal/domain/corrections';
import { CORRECTIONS_QUERY_KEY } from '../../api/corrections';
import { REPORTS_QUERY_KEY } from '../../api/reports';
import { useServices } from '../../services/ServicesContext';
import { getServerNowMs } from '../../store/serverClock';
import { enqueueWrite } from '../../store/writeQueue';
import { useUser } from '../useSession';

function getTimestamp() {
  return new Date(getServerNowMs()).toISOString();
}

/**
 * A tutor's changes to corrections, sent through the write queue; `useQueuedCorrections` shows them
 * at once. `source` has the fields that every new correction gets: `learnerId`, and any `lessonId`.
 */
export function useCorrectionActions(source) {
  const { identifiers } = useServices();
  const ownFields = { ...source, tutorId: useUser().id };

  function queueChange(request, change) {
    enqueueWrite({
      id: identifiers.createId(),
      ...request,
      correctionChange: { learnerId: source.learnerId, ...change },
      staleQueryKeys: [CORRECTIONS_QUERY_KEY, REPORTS_QUERY_KEY],
    });
  }

  function saveCorrection(saved) {
    queueChange({ method: 'PUT', path: `/corrections/${saved.id}`, body: saved }, { saved });
    return saved;
  }

  return {
    saveCorrection,
    /** `fields` has `wordKey`, `category` and any `ruleId`. Returns the new correction. */
    addCorrection: (fields) =>
      saveCorrection({
        id: identifiers.createId(),
        severity: getDefaultSeverity(fields),
        createdAt: getTimestamp(),
        ...ownFields,
        ...fields,
      }),
    removeCorrection: ({ id }) =>
      queueChange({ method: 'DELETE', path: `/corrections/${id}` }, { removedId: id }),
    setResolved: ({ id }, isResolved) =>
      queueChange(
        { method: 'PUT', path: `/corrections/${id}/resolution`, body: { isResolved } },
        { updated: { id, resolvedAt: isResolved ? getTimestamp() : null } },
      ),
    /** A correction from another source can only be resolved. */
    canEdit: (correction) =>
      Object.entries(ownFields).every(([name, value]) => correction[name] === value),
  };
}

import { useTranslation } from 'react-i18next';
import { useQueuedCorrections } from '../../api/corrections';
import { useCorrectionActions } from '../../hooks/reports/useCorrectionActions';
import { showToast } from '../../store/toast';
import { IconButton } from '../kit';
import { CorrectionList } from './CorrectionList';

export function EditableCorrectionList({ lesson: { id: lessonId, learnerId }, report }) {
  const { t } = useTranslation('reports');
  const actions = useCorrectionActions({ learnerId, lessonId });
  const corrections = useQueuedCorrections(learnerId, report.corrections).filter(actions.canEdit);

  function restoreCorrection(correction) {
    actions.saveCorrection(correction);
    if (correction.resolvedAt) actions.setResolved(correction, true);
  }

  function handleRemove(correction) {
    actions.removeCorrection(correction);
    showToast(t('editor.removed'), {
      label: t('common:undo'),
      onPress: () => restoreCorrection(correction),
    });
  }

  return (
    <CorrectionList
      title={t('editor.corrections')}
      corrections={corrections}
      renderAction={({ correction, title }) => (
        <IconButton
          icon="trash-outline"
          size="medium"
          color="mutedText"
          label={t('editor.remove', { title })}
          onPress={() => handleRemove(correction)}
        />
      )}
    />
  );
}

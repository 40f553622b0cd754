import { useTranslation } from 'react-i18next';
import { Chip } from '../../kit';
import { CorrectionList } from '../../reports/CorrectionList';

/** Corrections from before the recording, each with a toggle that resolves it. */
export function EarlierCorrections({ corrections, actions }) {
  const { t } = useTranslation('homework');
  return (
    <CorrectionList
      title={t('review.earlierCorrections')}
      corrections={corrections}
      renderAction={({ correction, title }) => (
        <Chip
          role="checkbox"
          icon={correction.resolvedAt ? 'checkmark-circle' : 'ellipse-outline'}
          label={t('reports:fixed')}
          aria-label={`${t('reports:fixed')}: ${title}`}
          isSelected={Boolean(correction.resolvedAt)}
          onPress={() => actions.setResolved(correction, !correction.resolvedAt)}
        />
      )}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useRemoveConfirmationMutation } from '../../../api/hifz';
import { useHifzLabels } from '../../../hooks/hifz/useHifzLabels';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIncrementalList } from '../../../hooks/useIncrementalList';
import { requestConfirmation } from '../../../store/confirmation';
import { showErrorToast } from '../../../utils/errorMessages';
import { Button, IconButton, ListCard, ListRow, Section } from '../../kit';

const PAGE_SIZE = 5;

function HeardRangeRow({ learnerId, confirmation }) {
  const { t } = useTranslation('hifz');
  const { formatDate } = useFormatters();
  const rangeText = useHifzLabels().formatPassage(confirmation);
  const mutation = useRemoveConfirmationMutation(learnerId);
  const removeLabel = t('tutor.remove', { range: rangeText });

  async function removeRange() {
    const isConfirmed = await requestConfirmation({
      title: removeLabel,
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(confirmation.id, { onError: showErrorToast });
  }

  return (
    <ListRow
      icon="checkmark"
      tone="accent"
      title={rangeText}
      subtitle={formatDate(confirmation.heardAt, 'full')}
      trailing={
        confirmation.isOwn && (
          <IconButton
            icon="trash-outline"
            size="medium"
            color="mutedText"
            label={removeLabel}
            isDisabled={mutation.isPending}
            onPress={removeRange}
          />
        )
      }
    />
  );
}

export function HeardRangeList({ learnerId, confirmations }) {
  const { t } = useTranslation('hifz');
  const { visibleItems, hasMore, showNextPage } = useIncrementalList(confirmations, PAGE_SIZE);
  if (confirmations.length === 0) return null;
  return (
    <Section title={t('grid.heard')}>
      <ListCard>
        {visibleItems.map((confirmation) => (
          <HeardRangeRow key={confirmation.id} learnerId={learnerId} confirmation={confirmation} />
        ))}
      </ListCard>
      {hasMore && <Button variant="text" label={t('tutor.showEarlier')} onPress={showNextPage} />}
    </Section>
  );
}

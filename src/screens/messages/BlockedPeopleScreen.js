import { useTranslation } from 'react-i18next';
import { useBlocksQuery } from '../../api/blocks';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  QueryView,
  Screen,
} from '../../components/kit';
import { useBlockActions } from '../../hooks/messages/useBlockActions';
import { useFormatters } from '../../hooks/useFormatters';

function BlockedPersonRow({ block }) {
  const { t } = useTranslation('messages');
  const { formatDate } = useFormatters();
  const name = block.displayName ?? t('lessons:deletedAccount');
  const { unblockPerson, isUnblocking } = useBlockActions({ id: block.userId, name });
  const unblockButton = (
    <Button
      isCompact
      variant="tonal"
      label={t('block.undo')}
      aria-label={t('block.undoAction', { name })}
      isLoading={isUnblocking}
      onPress={unblockPerson}
    />
  );
  return (
    <ListRow
      title={name}
      subtitle={formatDate(block.createdAt, 'full')}
      leading={<Avatar size="small" name={name} />}
      trailing={unblockButton}
    />
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation('messages');
  const query = useBlocksQuery();

  function renderBlocks(blocks) {
    if (blocks.length === 0) {
      return (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('blocked.emptyTitle')}
          message={t('blocked.emptyMessage')}
        />
      );
    }
    return (
      <>
        <AppText color="mutedText">{t('blocked.explanation')}</AppText>
        <ListCard>
          {blocks.map((block) => (
            <BlockedPersonRow key={block.userId} block={block} />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <Screen header={<Header title={t('blocked.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{renderBlocks}</QueryView>
    </Screen>
  );
}

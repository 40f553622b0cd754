import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReciterNameFormatter } from '../../hooks/listen/useReciters';
import { AppText, Avatar, ListCard, ListRow } from '../kit';
import { ReciterSheet } from './ReciterSheet';

/** Shows `reciter`, and opens the list of reciters. */
export function ReciterCard({ reciter }) {
  const { t } = useTranslation('listen');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = useReciterNameFormatter()(reciter);
  const changeLabel = (
    <AppText variant="bodyStrong" color="primary">
      {t('reciters.change')}
    </AppText>
  );
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={name} size="small" />}
          title={name}
          subtitle={t('reciters.title')}
          trailing={changeLabel}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <ReciterSheet
        selectedId={reciter.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

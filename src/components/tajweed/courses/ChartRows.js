import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../kit';

/** The two reference charts. `children` are further rows. */
export function ChartRows({ onOpenLetters, onOpenMouth, children }) {
  const { t } = useTranslation('courses');
  return (
    <ListCard>
      <ListRow
        icon="grid-outline"
        tone="audio"
        title={t('chart.title')}
        subtitle={t('chart.description')}
        onPress={onOpenLetters}
      />
      <ListRow
        icon="body-outline"
        tone="accent"
        title={t('mouth.title')}
        subtitle={t('mouth.description')}
        onPress={onOpenMouth}
      />
      {children}
    </ListCard>
  );
}

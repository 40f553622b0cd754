import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../kit';

export function LocationPromptCard() {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="location-outline"
        tone="accent"
        title={t('empty.title')}
        subtitle={t('empty.action')}
        onPress={() => navigation.navigate('PrayerLocation')}
      />
    </ListCard>
  );
}

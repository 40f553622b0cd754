import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../components/kit';

/** Shown for a link to an article or a collection that this version of the app does not have. */
export function MissingContentScreen() {
  const { t } = useTranslation('shelf');
  const navigation = useNavigation();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="library-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        actionLabel={t('missing.action')}
        onAction={() => navigation.popTo('Home', { screen: 'Shelf' })}
      />
    </Screen>
  );
}

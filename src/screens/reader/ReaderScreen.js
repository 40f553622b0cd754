import { isVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../components/kit';
import { ReaderView } from '../../components/reader/ReaderView';

export function ReaderScreen({ navigation, route }) {
  const { t } = useTranslation('reader');
  const { verseKey } = route.params;
  if (isVerseKey(verseKey)) return <ReaderView key={verseKey} verseKey={verseKey} />;
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="book-outline"
        title={t('invalidLink.title')}
        actionLabel={t('search.title')}
        onAction={() => navigation.replace('QuranSearch')}
      />
    </Screen>
  );
}

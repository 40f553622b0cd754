import { isVerseKey } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../components/kit';
import { ReaderView } from '../../components/reader/ReaderView';

/** Each navigation to a mounted screen gives it a new `params` object, even with equal values. */
function useNavigationCount(params) {
  const [latest, setLatest] = useState({ params, count: 0 });
  if (latest.params !== params) setLatest({ params, count: latest.count + 1 });
  return latest.count;
}

export function ReaderScreen({ navigation, route }) {
  const { t } = useTranslation('reader');
  const { verseKey } = route.params;
  const navigationCount = useNavigationCount(route.params);
  if (isVerseKey(verseKey)) return <ReaderView key={navigationCount} verseKey={verseKey} />;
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

import { DEFAULT_LANGUAGE } from '@rehal/domain/languages';
import { getLanguagePackId, getTafsirPackId, TRANSLATION_EDITIONS } from '@rehal/domain/packs';
import { useTranslation } from 'react-i18next';
import { usePackCatalogQuery } from '../../api/packs';
import {
  AppText,
  Header,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
} from '../../components/kit';
import { PackRow } from '../../components/reader/PackRow';
import { listTafsirWorks } from '../../data/tafsir';
import { getErrorMessage } from '../../utils/errorMessages';

const TRANSLATIONS = Object.entries(TRANSLATION_EDITIONS).map(([language, { title }]) => ({
  title,
  language,
  isBundled: language === DEFAULT_LANGUAGE,
}));

export function PackDownloadsScreen() {
  const { t, i18n } = useTranslation('reader');
  const { data: catalog, error, refetch } = usePackCatalogQuery();

  function renderRow(packId, { title, language, isBundled }) {
    const labels = { title, subtitle: t(`languages.${language}`) };
    if (isBundled) {
      return (
        <ListRow
          key={packId}
          {...labels}
          trailing={<Icon name="checkmark-circle" size="large" color="primary" />}
        />
      );
    }
    const isRequired = packId === getLanguagePackId(i18n.language);
    return (
      <PackRow key={packId} {...labels} packId={packId} catalog={catalog} isRequired={isRequired} />
    );
  }

  return (
    <Screen header={<Header title={t('packs.title')} />} onRefresh={refetch}>
      {error && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={getErrorMessage(error)}
          actionLabel={t('common:tryAgain')}
          onAction={() => refetch()}
        />
      )}
      <Section title={t('packs.translations')}>
        <ListCard>
          {TRANSLATIONS.map((edition) => renderRow(getLanguagePackId(edition.language), edition))}
        </ListCard>
        <AppText variant="caption" color="mutedText">
          {t('packs.translationHint')}
        </AppText>
      </Section>
      <Section title={t('tafsir.title')}>
        <ListCard>
          {listTafsirWorks(i18n.language).map((work) => renderRow(getTafsirPackId(work.id), work))}
        </ListCard>
      </Section>
    </Screen>
  );
}

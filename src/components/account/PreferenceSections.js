import { APP_LANGUAGES } from '@rehal/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, ListRow, Section, Sheet } from '../kit';
import { LanguageChooser } from '../onboarding/LanguageChooser';
import { ThemeChooser } from '../reader/settings/ThemeChooser';
import { RouteRow } from './RouteRow';

function LanguageRow() {
  const { t, i18n } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        tone="audio"
        title={t('language')}
        subtitle={APP_LANGUAGES[i18n.language].nativeName}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('language')} isOpen={isOpen} onClose={closeSheet}>
        <LanguageChooser onChange={closeSheet} />
      </Sheet>
    </>
  );
}

export function PreferenceSections() {
  const { t } = useTranslation('account');
  return (
    <>
      <Section title={t('reader:settings.theme')}>
        <Card>
          <ThemeChooser />
        </Card>
      </Section>
      <Section title={t('sections.preferences')}>
        <ListCard>
          <LanguageRow />
          <RouteRow name="reader" routeName="ReaderSettings" icon="book-outline" />
          <RouteRow name="prayer" routeName="PrayerSettings" icon="time-outline" tone="accent" />
          <RouteRow
            name="notifications"
            routeName="NotificationSettings"
            icon="notifications-outline"
            tone="rose"
          />
        </ListCard>
      </Section>
      <Section title={t('sections.downloads')}>
        <ListCard>
          <RouteRow name="audio" routeName="AudioDownloads" icon="headset-outline" tone="audio" />
          <RouteRow name="packs" routeName="PackDownloads" icon="library-outline" tone="accent" />
        </ListCard>
      </Section>
    </>
  );
}

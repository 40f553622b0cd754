import { LAYOUTS } from '@rehal/domain/readerPreferences';
import { useTranslation } from 'react-i18next';
import { Header, ListCard, ListRow, Screen, Section, SegmentedControl } from '../../components/kit';
import { ScriptChooser } from '../../components/quran/ScriptChooser';
import { ReaderPreview } from '../../components/reader/settings/ReaderPreview';
import { SizeSettings, VisibilitySettings } from '../../components/reader/settings/TextSettings';
import { ThemeChooser } from '../../components/reader/settings/ThemeChooser';
import { useReaderSettings } from '../../hooks/reader/useReaderSettings';
import { updatePreferences } from '../../store/preferences';

export function ReaderSettingsScreen({ navigation }) {
  const { t } = useTranslation('reader');
  const settings = useReaderSettings();
  const header = (
    <>
      <Header title={t('settings.title')} />
      <ReaderPreview settings={settings} />
    </>
  );
  return (
    <Screen header={header}>
      <SegmentedControl
        label={t('settings.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`layouts.${value}`) }))}
        value={settings.layout}
        onChange={(layout) => updatePreferences({ layout })}
      />
      <SizeSettings settings={settings} />
      <Section title={t('settings.script')}>
        <ScriptChooser />
      </Section>
      <Section title={t('settings.show')}>
        <VisibilitySettings settings={settings} />
      </Section>
      <Section title={t('settings.theme')}>
        <ThemeChooser />
      </Section>
      <ListCard>
        <ListRow
          icon="cloud-download-outline"
          title={t('packs.title')}
          onPress={() => navigation.navigate('PackDownloads')}
        />
      </ListCard>
    </Screen>
  );
}

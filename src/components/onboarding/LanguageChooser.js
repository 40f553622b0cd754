import { APP_LANGUAGES } from '@rehal/domain/languages';
import { useTranslation } from 'react-i18next';
import { updatePreferences } from '../../store/preferences';
import { ListCard, OptionRow } from '../kit';

/** Applies a choice at once, and then calls the optional `onChange(language)`. */
export function LanguageChooser({ onChange }) {
  const { t, i18n } = useTranslation('onboarding');

  function selectLanguage(appLang) {
    updatePreferences({ appLang });
    onChange?.(appLang);
  }

  return (
    <ListCard>
      {Object.entries(APP_LANGUAGES).map(([language, { nativeName }]) => {
        const translatedName = t(`languageNames.${language}`);
        return (
          <OptionRow
            key={language}
            title={nativeName}
            subtitle={translatedName !== nativeName && translatedName}
            isSelected={language === i18n.language}
            onPress={() => selectLanguage(language)}
          />
        );
      })}
    </ListCard>
  );
}

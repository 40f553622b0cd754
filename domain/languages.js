export const DEFAULT_LANGUAGE = 'en';

// `locale` formats dates and numbers. Every locale uses Latin digits, as verse keys do.
export const APP_LANGUAGES = {
  en: { nativeName: 'English', direction: 'ltr', locale: 'en-GB' },
  ar: { nativeName: 'العربية', direction: 'rtl', locale: 'ar-u-ca-gregory-nu-latn' },
  ur: { nativeName: 'اردو', direction: 'rtl', locale: 'ur-u-nu-latn' },
  id: { nativeName: 'Bahasa Indonesia', direction: 'ltr', locale: 'id' },
  fr: { nativeName: 'Français', direction: 'ltr', locale: 'fr' },
};

export const APP_LANGUAGE_CODES = Object.keys(APP_LANGUAGES);

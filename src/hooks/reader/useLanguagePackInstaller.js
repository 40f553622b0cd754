export function useLanguagePackInstaller() {}

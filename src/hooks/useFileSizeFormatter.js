import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

// Decimal units, as both platforms' storage settings use.
const UNITS = [
  { name: 'gigabytes', byteCount: 1e9, maximumFractionDigits: 2 },
  { name: 'megabytes', byteCount: 1e6, maximumFractionDigits: 1 },
  { name: 'kilobytes', byteCount: 1e3, maximumFractionDigits: 0 },
];

/** Returns a function that formats a number of bytes, such as "1.8 MB". */
export function useFileSizeFormatter() {
  const { t } = useTranslation('listen');
  const { formatNumber } = useFormatters();
  return (sizeBytes) => {
    const { name, byteCount, maximumFractionDigits } =
      UNITS.find((unit) => sizeBytes >= unit.byteCount) ?? UNITS.at(-1);
    return t(`size.${name}`, {
      size: formatNumber(sizeBytes / byteCount, { maximumFractionDigits }),
    });
  };
}

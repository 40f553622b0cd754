import { hasCorrections } from '@rehal/domain/prayerTimes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../kit';
import { CorrectionsSheet } from './CorrectionsSheet';
import { MethodSheet } from './MethodSheet';

export function CalculationSection({ settings }) {
  const { t } = useTranslation('prayer');
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const [isCorrectionsOpen, setIsCorrectionsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="calculator-outline"
          tone="accent"
          title={t('method.title')}
          subtitle={t(`methods.${settings.method}`)}
          onPress={() => setIsMethodOpen(true)}
        />
        <ListRow
          icon="options-outline"
          tone="rose"
          title={t('corrections.title')}
          subtitle={t(hasCorrections(settings) ? 'corrections.applied' : 'corrections.none')}
          onPress={() => setIsCorrectionsOpen(true)}
        />
      </ListCard>
      <MethodSheet
        countryCode={settings.countryCode}
        isOpen={isMethodOpen}
        onClose={() => setIsMethodOpen(false)}
      />
      <CorrectionsSheet
        settings={settings}
        isOpen={isCorrectionsOpen}
        onClose={() => setIsCorrectionsOpen(false)}
      />
    </>
  );
}

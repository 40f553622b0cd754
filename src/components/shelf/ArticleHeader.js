import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ARTICLE_FONT_SIZE_RANGE,
  setArticleFontSize,
  useShelfPreferencesStore,
} from '../../store/shelfPreferences';
import { AppText, Header, IconButton, Sheet, Stepper } from '../kit';

// In points. A fixed line height keeps the sheet's height constant while the sample grows.
const SAMPLE_LINE_HEIGHT = 36;

function TextSizeControls() {
  const { t } = useTranslation('shelf');
  const fontSize = useShelfPreferencesStore((state) => state.fontSize);
  return (
    <>
      <AppText isCentered style={{ fontSize, lineHeight: SAMPLE_LINE_HEIGHT }}>
        {t('textSize.sample')}
      </AppText>
      <Stepper
        label={t('textSize.title')}
        value={fontSize}
        onChange={setArticleFontSize}
        {...ARTICLE_FONT_SIZE_RANGE}
      />
    </>
  );
}

export function ArticleHeader({ title, subtitle }) {
  const { t } = useTranslation('shelf');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Header title={title} subtitle={subtitle}>
      <IconButton icon="text" label={t('textSize.title')} onPress={() => setIsSheetOpen(true)} />
      <Sheet title={t('textSize.title')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <TextSizeControls />
      </Sheet>
    </Header>
  );
}

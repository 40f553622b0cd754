import { APP_LANGUAGES } from '@rehal/domain/languages';
import { getNextVerseKey, getPreviousVerseKey } from '@rehal/domain/verseKeys';
import { useTranslation } from 'react-i18next';
import { useTafsirEntryQuery } from '../../../data/tafsir';
import { useVersesQuery } from '../../../data/verses';
import { useVerseLabels } from '../../../hooks/useVerseLabels';
import { AppText, Column, EmptyState, IconButton, QueryView, Row } from '../../kit';
import { ContentText } from '../../quran/ContentText';
import { VerseExcerpt } from '../VerseExcerpt';

const ARABIC_QUOTATION_PATTERN = /^[^a-z]*[\u0621-\u064a][^a-z]*$/i;

/** Works in Latin script quote verses and hadith as Arabic paragraphs of their own. */
function getBlockLanguage(block, work) {
  const isLatinWork = APP_LANGUAGES[work.language].direction === 'ltr';
  return isLatinWork && ARABIC_QUOTATION_PATTERN.test(block.text) ? 'ar' : work.language;
}

function EntryNavigation({ entry, onVerseChange }) {
  const { t } = useTranslation();
  const { formatVerseRange } = useVerseLabels();

  function renderButton(icon, label, verseKey) {
    return (
      <IconButton
        icon={icon}
        color="primary"
        label={label}
        isDisabled={!verseKey}
        onPress={() => onVerseChange(verseKey)}
      />
    );
  }

  return (
    <Row>
      {renderButton('chevron-back', t('previous'), getPreviousVerseKey(entry.firstVerseKey))}
      <Column isFlexible>
        <AppText isCentered role="heading" variant="header">
          {formatVerseRange(entry)}
        </AppText>
      </Column>
      {renderButton('chevron-forward', t('next'), getNextVerseKey(entry.lastVerseKey))}
    </Row>
  );
}

/** The commentary of `work` on the verse, or on the group of verses that contains it. */
export function TafsirEntry({ work, verseKey, onVerseChange }) {
  const { t } = useTranslation('reader');
  const query = useTafsirEntryQuery(work, verseKey);
  const { data: verses } = useVersesQuery({ firstVerseKey: verseKey });

  function renderBlock(block, index) {
    const headingProps = block.type === 'heading' && {
      role: 'heading',
      variant: 'header',
      color: 'primary',
    };
    return (
      <ContentText
        key={index}
        selectable
        language={getBlockLanguage(block, work)}
        {...headingProps}
      >
        {block.text}
      </ContentText>
    );
  }

  function renderEntry(entry) {
    if (!entry) {
      return (
        <EmptyState
          icon="library-outline"
          title={t('packs.notInstalled')}
          message={t('tafsir.chooseAnother')}
        />
      );
    }
    return (
      <>
        <EntryNavigation entry={entry} onVerseChange={onVerseChange} />
        {verses && <VerseExcerpt verse={verses[0]} />}
        {entry.blocks.map(renderBlock)}
      </>
    );
  }

  return <QueryView query={query}>{renderEntry}</QueryView>;
}

import { parseVerseKey } from '@rehal/domain/verseKeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerseLabels } from '../../hooks/useVerseLabels';
import { createStyleHook, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Badge, Column, FixedChrome, Icon, Row, Touchable } from '../kit';
import { VersePickerSheet } from '../quran/VersePickerSheet';
import { LessonNotesSheet } from './LessonNotesSheet';

/** `status` has a Badge's props. The remaining props go to the notes sheet. */
export function MushafBar({ verseKey, onNavigate, status, showsNotes = true, ...sheetProps }) {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState(null);
  const surahName = useVerseLabels().getSurahName(parseVerseKey(verseKey).surah);
  const noteCount = sheetProps.corrections.filter(({ resolvedAt }) => !resolvedAt).length;
  const closeSheet = () => setOpenSheet(null);
  return (
    <FixedChrome>
      <Row style={styles.bar}>
        <Touchable
          aria-label={t('mushaf.goTo', { surah: surahName })}
          onPress={() => setOpenSheet('picker')}
          style={styles.title}
        >
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.shrinking}>
            {surahName}
          </AppText>
          <Icon name="chevron-down" size="small" />
        </Touchable>
        {status && (
          <Column aria-live="polite" style={styles.shrinking}>
            <Badge {...status} />
          </Column>
        )}
        {showsNotes && (
          <Touchable onPress={() => setOpenSheet('notes')} style={styles.notes}>
            <Badge
              label={t('mushaf.noteCount', { count: noteCount })}
              tone={noteCount > 0 ? 'danger' : 'neutral'}
            />
          </Touchable>
        )}
        <VersePickerSheet
          isOpen={openSheet === 'picker'}
          initialVerseKey={verseKey}
          onSelect={onNavigate}
          onClose={closeSheet}
        />
        <LessonNotesSheet isOpen={openSheet === 'notes'} onClose={closeSheet} {...sheetProps} />
      </Row>
    </FixedChrome>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { paddingHorizontal: SPACING.lg, borderBottomWidth: 1, borderColor: colors.border },
  title: {
    flex: 1,
    minWidth: 2 * MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  shrinking: { flexShrink: 1 },
  notes: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));

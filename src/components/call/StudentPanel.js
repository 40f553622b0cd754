import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ListRow } from '../kit';
import { CorrectionRow } from '../reports/CorrectionList';

/** The open corrections of the pointed word, or else what the student should do. */
export function StudentPanel({ view, corrections }) {
  const { t } = useTranslation('call');
  const { wordKey } = view.pointer;
  const wordCorrections = corrections.filter(
    (item) => item.wordKey === wordKey && !item.resolvedAt,
  );

  if (view.board.content) return <ListRow icon="easel-outline" title={t('student.board')} />;
  if (wordCorrections.length > 0) {
    return (
      <ScrollView aria-live="polite">
        {wordCorrections.map((correction) => (
          <CorrectionRow key={correction.id} correction={correction} />
        ))}
      </ScrollView>
    );
  }
  if (view.concealment.isHidden) {
    return (
      <ListRow
        icon="eye-off-outline"
        tone="audio"
        title={t('student.hidden')}
        subtitle={t('student.hiddenHint')}
      />
    );
  }
  return (
    <ListRow
      icon="eye-outline"
      title={t('student.following')}
      subtitle={t('student.followingHint')}
    />
  );
}

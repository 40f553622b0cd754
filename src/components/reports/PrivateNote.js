import { useTranslation } from 'react-i18next';
import { Notice, UserText } from '../kit';

export function PrivateNote({ report: { privateNote } }) {
  const { t } = useTranslation('reports');
  if (!privateNote) return null;
  return (
    <Notice
      icon="lock-closed"
      tone="accent"
      title={t('editor.privateNote')}
      message={privateNote}
      MessageText={UserText}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../kit';
import { UserText } from '../messages/UserText';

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

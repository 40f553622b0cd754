import { useTranslation } from 'react-i18next';
import { useDiscardDraftMutation } from '../../../api/recordingDrafts';
import { useUploadFileQuery } from '../../../api/recordings';
import { Column, Row } from '../../kit';
import { AudioBar } from './AudioBar';
import { DeleteRecordingButton } from './DeleteRecordingButton';

export function DraftPlayer({ draft }) {
  const { t } = useTranslation('homework');
  const { data: file } = useUploadFileQuery(draft);
  const discardMutation = useDiscardDraftMutation(draft);
  if (!file) return null;
  const source = { uri: file.uri, durationMs: draft.body.durationMs };
  return (
    <Row gap="xs">
      <Column isFlexible>
        <AudioBar source={source} playLabel={t('player.play')} />
      </Column>
      <DeleteRecordingButton mutation={discardMutation} message={t('deletion.draftMessage')} />
    </Row>
  );
}

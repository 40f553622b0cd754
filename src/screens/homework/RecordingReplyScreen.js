import { VERDICTS } from '@rehal/domain/homework/assignments';
import { MAX_REPLY_LENGTH } from '@rehal/domain/schemas/homework';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioBar } from '../../components/homework/recordings/AudioBar';
import {
  Button,
  Column,
  Field,
  FormTextField,
  Header,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
} from '../../components/kit';
import { RecorderControls } from '../../components/tajweed/recording/RecorderControls';
import { useReviewForm } from '../../hooks/homework/useReviewForm';
import { getFormFieldError } from '../../hooks/useForm';
import { showToast } from '../../store/toast';

// This screen and the recording's, from which it always opens.
const REVIEW_SCREEN_COUNT = 2;

function VoiceReplyField({ recorder }) {
  const { t } = useTranslation('homework');
  return (
    <Field label={t('review.voice')}>
      <Column gap="sm">
        {recorder.recording && recorder.status === 'idle' && (
          <Row>
            <Column isFlexible>
              <AudioBar source={recorder.recording} playLabel={t('player.playReply')} />
            </Column>
            <IconButton
              icon="trash-outline"
              color="mutedText"
              label={t('deletion.action')}
              onPress={recorder.discardRecording}
            />
          </Row>
        )}
        <RecorderControls recorder={recorder} recordLabel={t('review.recordVoice')} />
      </Column>
    </Field>
  );
}

export function RecordingReplyScreen({ navigation, route }) {
  const { t } = useTranslation('homework');
  const { form, recorder, isSent } = useReviewForm(route.params.recordingId);

  // An effect, so that the discard guard is already off when the screen closes.
  useEffect(() => {
    if (!isSent) return;
    showToast(t('review.sent'));
    navigation.pop(REVIEW_SCREEN_COUNT);
  }, [isSent, navigation, t]);

  const footer = (
    <Button
      label={t('review.send')}
      isDisabled={recorder.status !== 'idle'}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  return (
    <Screen header={<Header title={t('review.title')} />} footer={footer}>
      <Field label={t('review.verdict')} error={getFormFieldError(form, 'verdict')}>
        <SegmentedControl
          label={t('review.verdict')}
          options={VERDICTS.map((value) => ({ value, label: t(`review.verdicts.${value}`) }))}
          value={form.values.verdict}
          onChange={(value) => form.setFieldValue('verdict', value)}
        />
      </Field>
      <FormTextField
        multiline
        form={form}
        name="replyText"
        label={t('review.text')}
        lengthLimit={MAX_REPLY_LENGTH}
      />
      <VoiceReplyField recorder={recorder} />
    </Screen>
  );
}

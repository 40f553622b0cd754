import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconTile, ProgressBar, Row } from '../kit';

// An amplitude above room noise.
const SPEECH_LEVEL = 0.05;

/** `stream` must have an audio track. */
export function MicrophoneCheck({ call, stream }) {
  const { t } = useTranslation('call');
  const [{ level, hasHeardSpeech }, setReading] = useState({ level: 0, hasHeardSpeech: false });

  useEffect(
    () =>
      call.startMicrophoneMeter(stream, (nextLevel) =>
        setReading((previous) => ({
          level: nextLevel,
          hasHeardSpeech: previous.hasHeardSpeech || nextLevel > SPEECH_LEVEL,
        })),
      ),
    [call, stream],
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={hasHeardSpeech ? 'checkmark' : 'mic'} />
        <Column isFlexible gap="xs">
          <AppText variant="bodyStrong" aria-live="polite">
            {t(hasHeardSpeech ? 'preview.microphoneWorks' : 'preview.microphonePrompt')}
          </AppText>
          {/* The square root spreads ordinary speech over the bar. */}
          <ProgressBar label={t('preview.microphoneLevel')} fraction={Math.sqrt(level)} />
        </Column>
      </Row>
    </Card>
  );
}

import { messageSchema } from '@rehal/domain/schemas/messages';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getFormFieldError, useForm } from '../../hooks/useForm';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText, IconButton, Input, Row } from '../kit';

export function MessageComposer({ onSend }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const form = useForm({
    schema: messageSchema,
    initialValues: { text: '' },
    onSubmit(message, { resetForm }) {
      onSend(message);
      resetForm();
    },
  });
  const hasText = form.values.text.trim() !== '';
  const error = getFormFieldError(form, 'text');
  useDiscardGuard(hasText);

  return (
    <>
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      <Row>
        <Input
          multiline
          aria-label={t('thread.placeholder')}
          placeholder={t('thread.placeholder')}
          value={form.values.text}
          onChangeText={form.handleChange('text')}
          style={styles.input}
        />
        <IconButton
          icon="send"
          size="medium"
          color="onPrimary"
          label={t('thread.send')}
          isDisabled={!hasText}
          onPress={form.submitForm}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.subtleFill,
  },
  sendButton: { borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));

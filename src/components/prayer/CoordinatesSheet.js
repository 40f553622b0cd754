import { coordinatesSchema } from '@rehal/domain/schemas/coordinates';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { usePointLocator } from '../../data/cities';
import { useForm } from '../../hooks/useForm';
import { Button, FormTextField, Sheet } from '../kit';

// The numeric keypad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
const INITIAL_VALUES = { lat: '', lng: '' };

export function CoordinatesSheet({ isOpen, onClose, onLocate }) {
  const { t } = useTranslation('prayer');
  const locatePoint = usePointLocator();
  // The form lives outside the sheet's content, so closing the sheet keeps what was typed.
  const form = useForm({
    schema: coordinatesSchema,
    initialValues: INITIAL_VALUES,
    async onSubmit(point) {
      const location = await locatePoint(point);
      onClose();
      onLocate(location);
    },
  });

  return (
    <Sheet title={t('coordinates.title')} isOpen={isOpen} onClose={onClose}>
      {Object.keys(INITIAL_VALUES).map((name) => (
        <FormTextField
          key={name}
          form={form}
          name={name}
          label={t(`coordinates.${name}.label`)}
          hint={t(`coordinates.${name}.hint`)}
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
          style={styles.input}
        />
      ))}
      <Button
        label={t('coordinates.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps a minus sign before the digits in Arabic and Urdu.
  input: { writingDirection: 'ltr' },
});

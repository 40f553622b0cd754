import { GRADES, MAX_REPORT_NOTE_LENGTH } from '@rehal/domain/schemas/lessonReports';
import { useTranslation } from 'react-i18next';
import { getFormFieldError } from '../../hooks/useForm';
import { Button, Column, Field, FormTextField, SegmentedControl } from '../kit';
import { VerseRangeField } from '../quran/VerseRangeField';

export function ReportFields({ form }) {
  const { t } = useTranslation('reports');
  const { grade, range } = form.values;
  return (
    <>
      <Field label={t('editor.grade')} error={getFormFieldError(form, 'grade')}>
        <SegmentedControl
          label={t('editor.grade')}
          options={GRADES.map((value) => ({ value, label: t(`grades.${value}`) }))}
          value={grade}
          onChange={(value) => form.setFieldValue('grade', value)}
        />
      </Field>
      <Column>
        <VerseRangeField
          label={t('editor.range')}
          value={range}
          onChange={(value) => form.setFieldValue('range', value)}
        />
        {range && (
          <Button
            isCompact
            variant="text"
            label={t('editor.clearRange')}
            onPress={() => form.setFieldValue('range', null)}
          />
        )}
      </Column>
      <FormTextField
        multiline
        form={form}
        name="tutorNote"
        label={t('editor.tutorNote')}
        lengthLimit={MAX_REPORT_NOTE_LENGTH}
      />
      <FormTextField
        multiline
        form={form}
        name="privateNote"
        label={t('editor.privateNote')}
        hint={t('editor.privateHint')}
        lengthLimit={MAX_REPORT_NOTE_LENGTH}
      />
    </>
  );
}

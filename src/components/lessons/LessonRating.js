import { canRateLesson } from '@rehal/domain/marketplace/lessons';
import { MAX_REVIEW_LENGTH, ratingSchema } from '@rehal/domain/schemas/bookings';
import { useTranslation } from 'react-i18next';
import { useLessonReview } from '../../api/ratings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../services/ServicesContext';
import {
  AdaptiveColumn,
  AdaptiveRow,
  AppText,
  Button,
  Card,
  FormTextField,
  UserText,
} from '../kit';
import { RatingInput, RatingStars } from '../tutors/RatingStars';

function RatingForm({ onSubmit }) {
  const { t } = useTranslation('lessons');
  const { haptics } = useServices();
  const form = useForm({
    schema: ratingSchema,
    initialValues: { rating: 0, comment: '' },
    onSubmit(review) {
      onSubmit(review);
      haptics.signalSuccess();
    },
  });
  useDiscardGuard(form.values.comment !== '');
  return (
    <Card isSelected>
      <AppText isCentered role="heading" variant="header">
        {t('rating.question')}
      </AppText>
      <RatingInput
        value={form.values.rating}
        onChange={(rating) => form.setFieldValue('rating', rating)}
      />
      {form.values.rating > 0 && (
        <>
          <FormTextField
            multiline
            form={form}
            name="comment"
            label={t('rating.comment')}
            hint={t('rating.commentHint')}
            lengthLimit={MAX_REVIEW_LENGTH}
          />
          <Button label={t('rating.submit')} onPress={form.submitForm} />
        </>
      )}
    </Card>
  );
}

/** The lesson's rating or, for a student who can still give one, its form. */
export function LessonRating({ lesson }) {
  const { t } = useTranslation('lessons');
  const { review, submitReview } = useLessonReview(lesson);
  if (!review) return canRateLesson(lesson, lesson.role) && <RatingForm onSubmit={submitReview} />;
  return (
    <Card>
      <AdaptiveRow>
        <AdaptiveColumn>
          <AppText variant="bodyStrong">{t(`rating.given.${lesson.role}`)}</AppText>
        </AdaptiveColumn>
        <RatingStars rating={review.rating} />
      </AdaptiveRow>
      {Boolean(review.comment) && <UserText>{review.comment}</UserText>}
    </Card>
  );
}

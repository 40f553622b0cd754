import { useTranslation } from 'react-i18next';
import {
  useAdminTutorQuery,
  useSuspensionMutation,
  useVerificationMutation,
} from '../../api/admin';
import { AdminTutorCard } from '../../components/admin/AdminTutorCard';
import { CertificateSection } from '../../components/admin/CertificateSection';
import { DecisionButton } from '../../components/admin/DecisionButton';
import { PayoutSection } from '../../components/admin/PayoutSection';
import { ButtonRow, Card, Header, QueryView, Screen, Section } from '../../components/kit';
import { TutorBio } from '../../components/tutors/TutorBio';
import { useTutorLabels } from '../../hooks/tutors/useTutorLabels';

function VerificationButtons({ tutor }) {
  const mutation = useVerificationMutation(tutor.id);
  const textValues = { name: useTutorLabels().getTutorName(tutor) };
  return (
    <ButtonRow>
      <DecisionButton name="reject" mutation={mutation} textValues={textValues} />
      <DecisionButton
        key={tutor.ijazah}
        name="approve"
        fields={{ ijazah: tutor.ijazah }}
        mutation={mutation}
        textValues={textValues}
      />
    </ButtonRow>
  );
}

function SuspensionButton({ tutor, upcomingLessonCount }) {
  const mutation = useSuspensionMutation(tutor.id);
  const textValues = { name: useTutorLabels().getTutorName(tutor), upcomingLessonCount };
  const decisionName = tutor.isSuspended ? 'reinstate' : 'suspend';
  return (
    <DecisionButton
      key={decisionName}
      name={decisionName}
      mutation={mutation}
      textValues={textValues}
    />
  );
}

export function AdminTutorScreen({ route }) {
  const { t } = useTranslation('admin');
  const query = useAdminTutorQuery(route.params.tutorId);
  const isPending = query.data?.tutor.certificateStatus === 'pending';
  return (
    <Screen
      header={<Header title={t('tutors.tutor')} />}
      footer={isPending && <VerificationButtons tutor={query.data.tutor} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ tutor, payouts, upcomingLessonCount }) => (
          <>
            <AdminTutorCard tutor={tutor} />
            <CertificateSection tutor={tutor} />
            <PayoutSection tutor={tutor} payouts={payouts} />
            <Section title={t('teaching:profile.bio')}>
              <Card>
                <TutorBio bio={tutor.bio} />
              </Card>
            </Section>
            <SuspensionButton tutor={tutor} upcomingLessonCount={upcomingLessonCount} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

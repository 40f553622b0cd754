import { findInvalidSection } from '@rehal/domain/schemas/teachingForms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileForm } from '../../../hooks/teaching/useProfileForm';
import { getControlProps } from '../../../utils/getControlProps';
import {
  FormTextField,
  Header,
  ListCard,
  Notice,
  Screen,
  SegmentedControl,
  SwitchRow,
} from '../../kit';
import { SubmitFooter } from '../SubmitFooter';
import { AboutFields } from './AboutFields';
import { CertificateRow } from './CertificateRow';
import { PhotoRow } from './PhotoRow';
import { PriceFields } from './PriceFields';
import { SubjectFields } from './SubjectFields';

function AboutSection({ form, tutor }) {
  const { t } = useTranslation('teaching');
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="eye-outline"
          title={t('profile.active')}
          subtitle={t(form.values.active ? 'profile.activeHint' : 'listing.paused.message')}
          {...getControlProps(form, 'active')}
        />
        <PhotoRow tutor={tutor} />
      </ListCard>
      <AboutFields form={form} />
      {tutor.isVerified && form.values.gender !== tutor.gender && (
        <Notice tone="warning" message={t('profile.identityHint')} />
      )}
    </>
  );
}

function SubjectsSection({ form, tutor }) {
  return (
    <>
      <ListCard>
        <CertificateRow tutor={tutor} />
      </ListCard>
      <SubjectFields form={form} />
    </>
  );
}

function PricesSection({ form }) {
  const { t } = useTranslation('teaching');
  return (
    <>
      <FormTextField
        form={form}
        name="payoutAccountId"
        label={t('profile.payoutAccount')}
        hint={t('profile.payoutAccountHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PriceFields form={form} />
    </>
  );
}

const SECTIONS = { about: AboutSection, subjects: SubjectsSection, prices: PricesSection };

export function ProfileEditor({ tutor, initialSection = 'about' }) {
  const { t } = useTranslation('teaching');
  const form = useProfileForm(tutor);
  const [section, setSection] = useState(initialSection);
  const SectionFields = SECTIONS[section];

  async function handleSubmit() {
    setSection(findInvalidSection(await form.validateForm()) ?? section);
    await form.submitForm();
  }

  return (
    <Screen
      header={<Header title={t('profile.title')} />}
      footer={<SubmitFooter form={form} onSubmit={handleSubmit} />}
    >
      <SegmentedControl
        label={t('profile.title')}
        options={Object.keys(SECTIONS).map((value) => ({
          value,
          label: t(`profile.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <SectionFields form={form} tutor={tutor} />
    </Screen>
  );
}

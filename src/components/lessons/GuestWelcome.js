import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../kit';
import { FindTutorHero } from './FindTutorHero';

const BENEFITS = [
  { name: 'verified', icon: 'shield-checkmark-outline', tone: 'primary' },
  { name: 'sharedPage', icon: 'book-outline', tone: 'accent' },
  { name: 'flexible', icon: 'calendar-outline', tone: 'audio' },
];

export function GuestWelcome() {
  const { t } = useTranslation('lessons');
  return (
    <>
      <FindTutorHero title={t('welcome.title')} />
      <ListCard>
        {BENEFITS.map(({ name, ...tileProps }) => (
          <ListRow
            key={name}
            title={t(`welcome.${name}.title`)}
            subtitle={t(`welcome.${name}.message`)}
            {...tileProps}
          />
        ))}
      </ListCard>
    </>
  );
}

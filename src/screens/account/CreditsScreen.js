import { useTranslation } from 'react-i18next';
import { CREDIT_GROUPS } from '../../components/account/credits';
import { Header, ListCard, ListRow, Notice, Screen, Section } from '../../components/kit';
import { isolateText } from '../../utils/joinDetails';
import { addLineBreakOpportunities } from '../../utils/lineBreaks';

// One per line, because a wrapped list of Latin names is unreadable from right to left.
function formatSources(sources) {
  return sources.map(addLineBreakOpportunities).map(isolateText).join('\n');
}

export function CreditsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('rows.credits.title')} />}>
      <Notice tone="accent" title={t('credits.reviewTitle')} message={t('credits.reviewMessage')} />
      {Object.entries(CREDIT_GROUPS).map(([groupName, items]) => (
        <Section key={groupName} title={t(`credits.groups.${groupName}`)}>
          <ListCard>
            {Object.entries(items).map(([name, sources]) => (
              <ListRow
                key={name}
                title={t(`credits.items.${name}`)}
                subtitle={formatSources(sources)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconTile, Row } from '../kit';

/** One card per `{ name, icon, tone }`. Its texts are under `<keyPrefix>.<name>`. */
export function TopicList({ keyPrefix, topics }) {
  const { t } = useTranslation('account', { keyPrefix });
  return topics.map(({ name, icon, tone }) => (
    <Card key={name}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            {t(`${name}.title`)}
          </AppText>
        </Column>
      </Row>
      <AppText color="mutedText">{t(`${name}.text`)}</AppText>
    </Card>
  ));
}

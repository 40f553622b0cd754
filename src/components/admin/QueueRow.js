import { CountBadge, Icon, ListRow, Row } from '../kit';

/** A link with the number of items that await a decision. */
export function QueueRow({ count = 0, ...rowProps }) {
  const trailing = (
    <Row>
      <CountBadge count={count} />
      <Icon name="chevron-forward" color="mutedText" />
    </Row>
  );
  return <ListRow {...rowProps} trailing={trailing} />;
}

import { Header } from './Header';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/** Like QueryView, for `children(data)` that render a whole screen with its header and footer. */
export function QueryScreen({ query, title, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}

import QueryState, { dataToShow } from './QueryState';
import Screen from './Screen';

/** Draws the screen that `children(data)` returns, or a plain one while there is no data. */
export default function QueryScreen({ title, query, children }) {
  const data = dataToShow(query);
  if (data !== undefined) return children(data);

  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}

import { FlatList, ScrollView } from 'react-native';
import Button from './Button';
import { scrollingProps } from './Page';
import QueryState, { dataToShow } from './QueryState';
import Spinner from './Spinner';

function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  return query.hasNextPage ? <Button label="Show more" onPress={query.fetchNextPage} /> : null;
}

async function readOn(query) {
  if (!query.hasNextPage || query.isFetchingNextPage || query.error) return;
  // The end is reported once, so a refresh under way is waited for.
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

// On the web a scroll's last event comes 100 ms late. If a tap has hidden the list by then, the
// event reads as the top, and the list would come back blank.
function renderScrollView({ onScroll, ...props }) {
  const whileShown = (event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event);
  return <ScrollView {...props} onScroll={whileShown} />;
}

/** A query's rows, paged if the query is. */
export default function List({ query, renderRow, header, empty }) {
  return (
    <FlatList
      {...scrollingProps(query)}
      data={dataToShow(query)}
      renderItem={({ item }) => renderRow(item)}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={() => readOn(query)}
      onEndReachedThreshold={1}
      windowSize={9}
    />
  );
}

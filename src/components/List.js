import { FlatList } from 'react-native';
import Button from './Button';
import { scrollingProps } from './Page';
import QueryState, { dataToShow } from './QueryState';
import Spinner from './Spinner';

function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  return query.hasNextPage ? <Button label="Show more" onPress={query.fetchNextPage} /> : null;
}

/** A query's rows, paged if the query is. */
export default function List({ query, renderRow, header, empty }) {
  return (
    <FlatList
      {...scrollingProps(query)}
      data={dataToShow(query)}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()
      }
      onEndReachedThreshold={1}
      windowSize={9}
    />
  );
}

// Queries that are read again when their screen comes into view, and rest while it is out of view.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { FLEETING } from '../services/queryCache';

export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

// A row whose due time changed between two pages could be on both.
const toRows = ({ pages }) => [
  ...new Map(pages.flatMap((page) => page.rows).map((row) => [row.id, row])).values(),
];

export function usePagedQuery(subject, list, filter, options) {
  return useInfiniteQuery({
    queryKey: [subject, filter],
    queryFn: ({ pageParam }) => list(filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: toRows,
    subscribed: useIsFocused(),
    ...(filter.search && FLEETING),
    ...options,
  });
}

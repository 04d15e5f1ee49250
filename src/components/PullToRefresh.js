import { useState } from 'react';
import { RefreshControl } from 'react-native';

/** Spins only for the user's own pull, never for a refresh in the background. */
export default function PullToRefresh({ query, ...props }) {
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={isRefreshing} onRefresh={refresh} {...props} />;
}

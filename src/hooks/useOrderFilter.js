import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { filterOfView, includesHistory } from '../utils/orderViews';
import { useSearch } from './useSearch';

function readFigureFilter(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** What Orders lists. All but the search lives in the route, so a reload keeps it. */
export function useOrderFilter() {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const search = useSearch();
  const figure = readFigureFilter(params.filter);

  // A figure's list is exactly its orders, so arriving from one drops an earlier search.
  const { setText } = search;
  useEffect(() => setText(''), [params.openedAt, setText]);

  // Open orders are only the default, which must not hide closed ones from a search.
  const view = params.view ?? (search.filter.search ? 'all' : 'open');
  const chosen = figure ?? { ...filterOfView(view), branch_id: params.branchId };
  const isLatestFirst = params.sort ? params.sort === 'latest' : includesHistory(chosen);

  return {
    filter: { ...chosen, ...search.filter, latest_first: isLatestFirst },
    figureLabel: figure && params.label,
    search,
    view,
    clearFigure: () => navigation.replaceParams({}),
    chooseView: (next) =>
      navigation.setParams({
        view: next === 'open' && !search.text ? undefined : next,
        sort: undefined,
      }),
    chooseBranch: (id) => navigation.setParams({ branchId: id ?? undefined }),
    reverse: () => navigation.setParams({ sort: isLatestFirst ? 'soonest' : 'latest' }),
  };
}

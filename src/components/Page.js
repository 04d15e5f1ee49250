import { ScrollView, StyleSheet } from 'react-native';
import { readableColumn, size, space } from '../theme';
import PullToRefresh from './PullToRefresh';

/** What every scrolling page and list shares. The end stays clear of the home bar and + button. */
export const scrollingProps = (query, isWide) => ({
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [styles.content, isWide && styles.wide],
  refreshControl: query && <PullToRefresh query={query} />,
});

export default function Page({ query, isWide, ...props }) {
  return <ScrollView {...scrollingProps(query, isWide)} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    ...readableColumn,
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: 96,
    gap: space.md,
  },
  wide: { maxWidth: size.wide },
});

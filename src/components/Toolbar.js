import { StyleSheet, View } from 'react-native';
import { readableColumn, space } from '../theme';

/** Search and chips that stay in view above a list. */
export default function Toolbar(props) {
  return <View style={styles.toolbar} {...props} />;
}

const styles = StyleSheet.create({
  toolbar: { ...readableColumn, paddingHorizontal: space.lg, paddingTop: space.md, gap: 2 },
});

import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme';
import FieldError from './forms/FieldError';
import Input from './forms/Input';
import Icon from './Icon';
import { Column } from './Layout';
import Touchable from './Touchable';

export default function SearchBox({ search, label, error, ...props }) {
  return (
    <Column>
      <View style={styles.box}>
        <Input
          aria-label={label}
          value={search.text}
          onChangeText={search.setText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          {...props}
        />
        <View style={styles.glass}>
          <Icon name="search" />
        </View>
        {search.text !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => search.setText('')}
            style={styles.clear}
          >
            <Icon name="times-circle" size={18} />
          </Touchable>
        )}
      </View>
      <FieldError message={search.error ?? error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', marginBottom: space.xs },
  input: { paddingLeft: 36, paddingRight: size.touch },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0, alignItems: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme';
import AppText, { Hint } from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={40} color="primarySoft" />
      <AppText variant="heading" center>
        {title}
      </AppText>
      {message && <Hint center>{message}</Hint>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 48,
  },
});

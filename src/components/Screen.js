import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableColumn, size, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import { Row } from './Layout';
import SyncBanner from './SyncBanner';
import Touchable from './Touchable';

/** The frame of every signed-in screen: header, sync banner and room for the keyboard. */
export default function Screen({ title, action, isWide, children }) {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="banner" style={[styles.header, sides, { paddingTop: top }]}>
        <Row style={[styles.bar, isWide && styles.wide]}>
          {navigation.getState().type === 'stack' && (
            <Touchable aria-label="Back" onPress={navigation.goBack} style={styles.back}>
              <Icon name="angle-left" color="primary" size={30} />
            </Touchable>
          )}
          <AppText variant="title" numberOfLines={2} fill>
            {title}
          </AppText>
          {action}
        </Row>
      </View>
      <SyncBanner />
      <View style={[styles.screen, sides]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  bar: { ...readableColumn, minHeight: 56, paddingHorizontal: space.lg },
  wide: { maxWidth: size.wide },
  back: { alignItems: 'center', marginHorizontal: -space.lg, marginRight: -space.md },
});

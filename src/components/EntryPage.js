import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '../../assets/icon.png';
import { colors, size, space } from '../theme';
import AppText from './AppText';

/** The centred column of the screens that come before Home. */
export default function EntryPage({ lead, children }) {
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <View style={styles.brand}>
            <Image source={icon} aria-hidden style={styles.mark} />
            <AppText variant="brand" color="primary">
              Hamperline
            </AppText>
            <AppText color="muted" center>
              {lead}
            </AppText>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.xl,
    gap: space.lg,
  },
  brand: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  mark: { width: 72, height: 72, borderRadius: 16 },
});

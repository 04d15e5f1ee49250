import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../context/SessionContext';
import { cardSurface, colors, size, space } from '../theme';
import AppText from './AppText';
import { Row } from './Layout';
import Overlay from './Overlay';

export default function Dialog({ title, action, isWide, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + space.lg, marginBottom: bottom + space.lg };
  // It would otherwise float above Sign-in when a session expires.
  if (useSession().status !== 'active') return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, isWide && styles.wide, margins]}
          contentContainerStyle={styles.content}
        >
          <Row>
            <AppText variant="heading" fill>
              {title}
            </AppText>
            {action}
          </Row>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  dialog: { ...cardSurface, flexGrow: 0, width: '100%', maxWidth: size.dialog },
  wide: { maxWidth: 1000 },
  content: { padding: space.lg, gap: space.md },
});

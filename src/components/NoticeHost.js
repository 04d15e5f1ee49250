import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotices } from '../context/NoticeContext';
import { useStore } from '../hooks/useStore';
import { cardSurface, colors, size, space } from '../theme';
import AppText, { Hint } from './AppText';
import Touchable from './Touchable';

const ABOVE_TABS = 84;

export default function NoticeHost() {
  const store = useNotices().notice;
  const notice = useStore(store);
  const bottom = useSafeAreaInsets().bottom + ABOVE_TABS;

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.title);
    const timer = setTimeout(() => store.set(null), notice.detail ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [notice, store]);

  if (!notice) return null;

  function open() {
    store.set(null);
    notice.onPress?.();
  }
  return (
    <View role="alert" style={[styles.place, { bottom }]}>
      <Touchable onPress={open} style={styles.notice}>
        <AppText color="onDark" bold>
          {notice.title}
        </AppText>
        {notice.detail && <Hint color="onDark">{notice.detail}</Hint>}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: size.dialog,
    paddingHorizontal: space.lg,
  },
  notice: {
    ...cardSurface,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: 2,
    backgroundColor: colors.text,
  },
});

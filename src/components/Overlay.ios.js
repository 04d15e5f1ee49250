import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// Not a Modal: iOS cannot present the camera, or another Modal, while one is closing.
export default function Overlay({ onClose, children }) {
  return (
    <FullWindowOverlay>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

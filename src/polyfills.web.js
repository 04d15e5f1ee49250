import { InteractionManager } from 'react-native';

// With no deadline, lists draw further rows in idle callbacks, which a browser can hold back.
InteractionManager.setDeadline(16);

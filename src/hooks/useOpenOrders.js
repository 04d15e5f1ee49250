import { useNavigation } from '@react-navigation/native';

/** Opens Orders on exactly the orders behind a dashboard figure. */
export function useOpenOrders() {
  const navigation = useNavigation();
  return (label, { filter }) =>
    navigation.navigate('Orders', { label, filter: JSON.stringify(filter), openedAt: Date.now() });
}

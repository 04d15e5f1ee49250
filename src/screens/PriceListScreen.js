import CatalogueScreen from '../components/CatalogueScreen';
import { useProfile } from '../context/ProfileContext';
import { UNITS } from '../utils/labels';

export default function PriceListScreen() {
  const { services, format } = useProfile();
  return (
    <CatalogueScreen
      title="Price list"
      icon="tags"
      noun="service"
      rows={services}
      describe={({ price, unit }) => `${format.money(price)} ${UNITS[unit].short}`}
      formRoute="ServiceForm"
    />
  );
}

import CatalogueScreen from '../components/CatalogueScreen';
import { useProfile } from '../context/ProfileContext';
import { joinWithDots } from '../utils/format';

export default function BranchesScreen() {
  const { branches } = useProfile();
  return (
    <CatalogueScreen
      title="Branches"
      icon="building-o"
      noun="branch"
      rows={branches}
      describe={({ prefix, address, hours }) => joinWithDots(prefix, address, hours)}
      formRoute="BranchForm"
    />
  );
}

import { useProfile } from '../context/ProfileContext';
import { rowsToOptions } from '../utils/labels';
import ChipRow from './ChipRow';

const ALL = { value: '', label: 'All branches' };

export default function BranchChips({ value, onChange }) {
  const { branches } = useProfile();
  if (branches.length < 2) return null;

  return (
    <ChipRow
      label="Branch"
      options={[ALL, ...rowsToOptions(branches)]}
      value={value ?? ALL.value}
      onChange={(id) => onChange(id || null)}
    />
  );
}

import { useWatch } from 'react-hook-form';
import { useProfile } from '../../context/ProfileContext';
import { readName, required } from '../../utils/fields';
import { ROLES, rowsToOptions, toOptions } from '../../utils/labels';
import { Hint } from '../AppText';
import ChipsField from '../forms/ChipsField';
import SelectField from '../forms/SelectField';
import { EmailField, NameField } from '../forms/TextField';

export const readUserFields = ({ name, role, branch_ids }) => ({
  name: readName(name),
  role: { value: role },
  branch_ids:
    role === 'owner' ? { value: [] } : required(branch_ids, 'Choose at least one branch.'),
});

/** The fields of an invite, or of `person` if they already have an account. */
export default function UserFields({ form, person }) {
  const { user, branches, isOwner } = useProfile();
  const role = useWatch({ control: form.control, name: 'role' });
  const choosesRole = isOwner && person?.id !== user.id;
  const roles = toOptions(ROLES).filter(({ value }) => choosesRole || value === role);
  const offered = branches.filter(({ id, active }) => active || person?.branch_ids.includes(id));

  return (
    <>
      <NameField form={form} />
      <EmailField form={form} readOnly={Boolean(person)} />
      <SelectField form={form} name="role" label="Role" options={roles} />
      {role === 'owner' ? (
        <Hint>An owner covers every branch.</Hint>
      ) : (
        <ChipsField
          form={form}
          name="branch_ids"
          label="Branches"
          options={rowsToOptions(offered)}
        />
      )}
      {role !== 'owner' && offered.length === 0 && <Hint>Add a branch first, under More.</Hint>}
    </>
  );
}

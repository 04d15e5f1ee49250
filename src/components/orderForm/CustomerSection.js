import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useProfile } from '../../context/ProfileContext';
import { useCustomerList } from '../../hooks/useCustomers';
import { useSearch } from '../../hooks/useSearch';
import { joinWithDots } from '../../utils/format';
import { splitNameAndPhone } from '../../utils/phone';
import AppText, { Hint } from '../AppText';
import Button from '../Button';
import Card from '../Card';
import CustomerOption from '../customers/CustomerOption';
import PhoneField from '../customers/PhoneField';
import { NameField } from '../forms/TextField';
import { Column, Row } from '../Layout';
import LinkRow from '../LinkRow';
import SearchBox from '../SearchBox';
import Spinner from '../Spinner';

const MATCHES_SHOWN = 6;

function CustomerSearch({ inputRef, error, onPick, onCreate }) {
  const search = useSearch();
  const matches = useCustomerList(search.filter, { enabled: 'search' in search.filter });
  const found = ('search' in search.filter && matches.data) || [];
  const typed = search.text.trim();

  return (
    <Card title="Customer">
      <SearchBox
        ref={inputRef}
        search={search}
        label="Find customer"
        placeholder="Name or phone"
        error={matches.error?.message ?? error?.message}
        autoCapitalize="words"
        autoFocus
      />
      <View>
        {matches.isLoading && <Spinner />}
        {found.slice(0, MATCHES_SHOWN).map((customer) => (
          <CustomerOption key={customer.id} customer={customer} onPick={onPick} />
        ))}
        <LinkRow
          icon="user-plus"
          label={typed ? `New customer: ${typed}` : 'New customer'}
          onPress={() => onCreate(typed)}
        />
        {found.length > MATCHES_SHOWN && (
          <Hint>More customers match. Keep typing to find them.</Hint>
        )}
      </View>
    </Card>
  );
}

function NewCustomer({ form, onPick }) {
  const hasName = form.getValues('name') !== '';
  const backToSearch = () => form.change('isNewCustomer', false);

  return (
    <Card
      title="New customer"
      action={<Button kind="link" label="Search" onPress={backToSearch} />}
    >
      <NameField form={form} autoFocus={!hasName} />
      <PhoneField form={form} autoFocus={hasName} onPickKnown={onPick} />
    </Card>
  );
}

export default function CustomerSection({ form, canChange }) {
  const { format } = useProfile();
  const { field, fieldState } = useController({ control: form.control, name: 'customer' });
  const { value: customer, ref: inputRef } = field;
  const isNew = useWatch({ control: form.control, name: 'isNewCustomer' });

  function pick(picked) {
    form.change('isNewCustomer', false);
    form.change('customer', picked);
  }

  function create(typed) {
    const { name, phone } = splitNameAndPhone(typed);
    form.change('name', name);
    form.change('phone', phone);
    form.change('isNewCustomer', true);
  }

  if (isNew) return <NewCustomer form={form} onPick={pick} />;
  if (!customer) {
    return (
      <CustomerSearch
        inputRef={inputRef}
        error={fieldState.error}
        onPick={pick}
        onCreate={create}
      />
    );
  }
  return (
    <Card>
      <Row>
        <Column fill>
          <AppText bold>{customer.name}</AppText>
          <Hint numberOfLines={3}>
            {joinWithDots(format.phone(customer.phone), customer.notes)}
          </Hint>
        </Column>
        {canChange && <Button kind="link" label="Change" onPress={() => pick(null)} />}
      </Row>
    </Card>
  );
}

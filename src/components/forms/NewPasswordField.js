import { useState } from 'react';
import { View } from 'react-native';
import { Hint } from '../AppText';
import Button from '../Button';
import { Row } from '../Layout';
import { PasswordField } from './TextField';

export default function NewPasswordField({ form }) {
  const [isShown, setShown] = useState(false);
  return (
    <View>
      <PasswordField
        form={form}
        label="New password"
        autoComplete="new-password"
        secureTextEntry={!isShown}
        onSubmitEditing={form.submit}
      />
      <Row>
        <Hint fill>8 characters or more</Hint>
        <Button kind="link" label={isShown ? 'Hide' : 'Show'} onPress={() => setShown(!isShown)} />
      </Row>
    </View>
  );
}

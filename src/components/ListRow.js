import AppText, { Hint } from './AppText';
import { TouchableCard } from './Card';
import Icon from './Icon';
import { Column, Row } from './Layout';

export default function ListRow({ title, detail, onPress, children }) {
  return (
    <TouchableCard onPress={onPress} disabled={!onPress}>
      <Row>
        <Column fill>
          <AppText bold>{title}</AppText>
          <Hint>{detail}</Hint>
        </Column>
        {children}
        {onPress && <Icon name="angle-right" size={20} />}
      </Row>
    </TouchableCard>
  );
}

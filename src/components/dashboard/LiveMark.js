import { useOnline } from '../../hooks/useOnline';
import { Caption } from '../AppText';
import Icon from '../Icon';
import { Row } from '../Layout';

export default function LiveMark({ query }) {
  const isLive = useOnline() && !query.isError;
  const isLoading = query.isPlaceholderData || query.isPending;

  return (
    <Row gap="xs" role="status">
      <Icon name="circle" size={10} color={isLive && !isLoading ? 'success' : 'muted'} />
      <Caption>{(!isLive && 'Not live') || (isLoading && 'Updating') || 'Live'}</Caption>
    </Row>
  );
}

import { useEnqueue } from '../../hooks/useEnqueue';
import { usePhotoChooser } from '../../hooks/usePhotoChooser';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import ActionButton from '../ActionButton';
import { Hint } from '../AppText';
import { PendingBadge } from '../Badge';
import Card from '../Card';
import { Row } from '../Layout';
import Thumbnail from './Thumbnail';

function OrderPhoto({ photo, label }) {
  return (
    <Thumbnail uri={usePhotoUri(photo)} label={label}>
      {photo.isPending && <PendingBadge />}
    </Thumbnail>
  );
}

export default function PhotosCard({ order }) {
  const { choosePhoto } = usePhotoChooser();
  const { enqueuePhoto } = useEnqueue();

  async function add() {
    const uri = await choosePhoto('Add a photo');
    if (uri) await enqueuePhoto(order, uri);
  }
  return (
    <Card
      title="Photos"
      action={order.customer && <ActionButton kind="link" label="Add photo" onPress={add} />}
    >
      <Row wrap>
        {order.photos.length === 0 && <Hint>No photos yet</Hint>}
        {order.photos.map((photo, index) => (
          <OrderPhoto key={photo.file_ref} photo={photo} label={`Photo ${index + 1}`} />
        ))}
      </Row>
    </Card>
  );
}

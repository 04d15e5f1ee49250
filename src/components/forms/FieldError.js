import AppText from '../AppText';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" color="danger">
      {message}
    </AppText>
  );
}

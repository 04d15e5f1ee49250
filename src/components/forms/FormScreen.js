import Card from '../Card';
import Footer from '../Footer';
import Page from '../Page';
import Screen from '../Screen';
import Submit from './Submit';

export default function FormScreen({ title, form, submitLabel = 'Save', children, below }) {
  return (
    <Screen title={title}>
      <Page>
        <Card>{children}</Card>
        {below}
      </Page>
      <Footer>
        <Submit form={form} label={submitLabel} />
      </Footer>
    </Screen>
  );
}

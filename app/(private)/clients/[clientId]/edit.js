import ClientForm from '../../../../components/clients/ClientForm.js';
import ClientLoader from '../../../../components/clients/ClientLoader.js';

export default function EditClientRoute() {
  return (
    <ClientLoader>
      {({ client }) => <ClientForm clientId={client.id} client={client} />}
    </ClientLoader>
  );
}

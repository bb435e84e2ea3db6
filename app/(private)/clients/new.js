import ClientForm from '../../../components/clients/ClientForm.js';
import { useNewId } from '../../../hooks/useNewId.js';

export default function NewClientRoute() {
  return <ClientForm clientId={useNewId()} />;
}

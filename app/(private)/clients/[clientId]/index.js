import ClientDetail from '../../../../components/clients/ClientDetail.js';
import ClientLoader from '../../../../components/clients/ClientLoader.js';

export default function ClientRoute() {
  return <ClientLoader>{(data) => <ClientDetail {...data} />}</ClientLoader>;
}

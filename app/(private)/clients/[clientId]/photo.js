import { useLocalSearchParams } from 'expo-router';
import ClientLoader from '../../../../components/clients/ClientLoader.js';
import PhotoViewer from '../../../../components/portfolio/PhotoViewer.js';

export default function PhotoRoute() {
  const { photoId } = useLocalSearchParams();
  return (
    <ClientLoader waitsForHistory>
      {({ history }) => <PhotoViewer history={history} initialPhotoId={photoId} />}
    </ClientLoader>
  );
}

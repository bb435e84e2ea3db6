import { useLocalSearchParams } from 'expo-router';
import ClientLoader from '../../../../components/clients/ClientLoader.js';
import PhotoViewer from '../../../../components/portfolio/PhotoViewer.js';

export default function PhotoRoute() {
  const { photoId } = useLocalSearchParams();
  return (
    <ClientLoader>
      {({ history }) => <PhotoViewer history={history} initialPhotoId={photoId} />}
    </ClientLoader>
  );
}

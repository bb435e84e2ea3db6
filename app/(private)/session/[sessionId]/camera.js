import { useLocalSearchParams } from 'expo-router';
import CameraScreen from '../../../../components/camera/CameraScreen.js';
import VisitLoader from '../../../../components/session/VisitLoader.js';
import { slotParamsSchema } from '../../../../domain/formSchemas.js';

export default function CameraRoute() {
  const slot = slotParamsSchema.parse(useLocalSearchParams());
  return (
    <VisitLoader>
      {({ client, visit }) => <CameraScreen client={client} visit={visit} initialSlot={slot} />}
    </VisitLoader>
  );
}

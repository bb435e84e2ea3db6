import { router } from 'expo-router';
import BiometricRow from '../../../components/settings/BiometricRow.js';
import SignOutButton from '../../../components/settings/SignOutButton.js';
import Card from '../../../components/ui/Card.js';
import Identity from '../../../components/ui/Identity.js';
import ListRow, { RowGroup } from '../../../components/ui/ListRow.js';
import Screen, { ScrollBody } from '../../../components/ui/Screen.js';
import Text from '../../../components/ui/Text.js';
import { formatCount } from '../../../domain/text.js';
import { useProducts, useProfile } from '../../../hooks/useStoreValue.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';

function SyncRow() {
  const { label } = useSyncStatus();
  return (
    <ListRow
      icon="sync-outline"
      title="Sync"
      subtitle={label}
      onPress={() => router.navigate('/sync')}
    />
  );
}

export default function SettingsRoute() {
  const { displayName, businessName, email } = useProfile();
  const products = useProducts();

  return (
    <Screen title="Settings" hasBackButton={false}>
      <ScrollBody hasTabBar>
        <Card>
          <Identity name={displayName} detail={email} isLarge />
        </Card>
        <RowGroup title="Practice">
          <ListRow
            icon="document-text-outline"
            title="Report header"
            subtitle={businessName ?? 'Your name and business name'}
            onPress={() => router.navigate('/account/profile')}
          />
          <ListRow
            icon="flask-outline"
            title="Product library"
            subtitle={formatCount(products.length, 'product')}
            onPress={() => router.navigate('/products')}
          />
        </RowGroup>
        <RowGroup title="Security and data">
          <BiometricRow />
          <SyncRow />
          <ListRow
            icon="download-outline"
            title="Export all data"
            onPress={() => router.navigate('/account/export')}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete account"
            onPress={() => router.navigate('/account/delete')}
          />
        </RowGroup>
        <Card title="Privacy" icon="shield-checkmark-outline">
          <Text variant="caption">
            Skinloupe collects your name and email, and the client details, health answers and
            photos that you enter. Nothing is shared with third parties, and no AI looks at your
            photos.
          </Text>
          <Text variant="caption">
            Records and photos are encrypted on this phone, in transit and on the server. The server
            has its own key, so the encryption is not end-to-end. A report or export that you share
            is an ordinary file.
          </Text>
        </Card>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}

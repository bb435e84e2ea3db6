import { useLocalSearchParams } from 'expo-router';
import ProductForm from '../../../components/settings/ProductForm.js';
import PlaceholderScreen from '../../../components/ui/PlaceholderScreen.js';
import { useProducts } from '../../../hooks/useStoreValue.js';

export default function EditProductRoute() {
  const { productId } = useLocalSearchParams();
  const product = useProducts().find(({ id }) => id === productId);
  if (!product) return <PlaceholderScreen subject="Product" />;
  return <ProductForm productId={productId} product={product} />;
}

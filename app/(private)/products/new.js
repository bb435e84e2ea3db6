import ProductForm from '../../../components/settings/ProductForm.js';
import { useNewId } from '../../../hooks/useNewId.js';

export default function NewProductRoute() {
  return <ProductForm productId={useNewId()} />;
}

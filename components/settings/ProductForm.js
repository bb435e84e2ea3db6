import { useController } from 'react-hook-form';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { PRODUCT_CATEGORIES } from '../../domain/products.js';
import { productFieldsSchema } from '../../domain/recordSchemas.js';
import { useAction } from '../../hooks/useAction.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import ChoiceGroup, { listOptions } from '../ui/ChoiceGroup.js';
import FormField from '../ui/FormField.js';
import FormScreen, { useScreenForm } from '../ui/FormScreen.js';
import { navigateBack } from '../ui/Header.js';

const CATEGORY_OPTIONS = listOptions(PRODUCT_CATEGORIES);

function DeleteProductButton({ product, onBeforeLeave }) {
  const { records } = useWorkspace();
  const showDialog = useDialog();
  const [deleteProduct] = useAction(async () => {
    const isConfirmed = await showDialog({
      title: `Delete ${product.name}?`,
      message: 'Plans that already list it will not change.',
      confirmLabel: 'Delete product',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onBeforeLeave();
    navigateBack();
    await records.deleteProduct(product.id);
  });
  return (
    <Button
      label="Delete"
      icon="trash-outline"
      variant="plainDestructive"
      onPress={deleteProduct}
    />
  );
}

/** Edits `product`, or without one creates a product with `productId`. */
export default function ProductForm({ productId, product }) {
  const { records } = useWorkspace();
  const form = useScreenForm({
    schema: productFieldsSchema,
    defaultValues: {
      name: product?.name ?? '',
      brand: product?.brand ?? '',
      category: product?.category ?? null,
    },
    onSave: (_values, changes) => records.saveProduct(productId, changes),
  });
  const category = useController({ control: form.control, name: 'category' });

  return (
    <FormScreen title={product ? 'Edit product' : 'New product'} form={form}>
      <Card>
        <FormField
          form={form}
          name="name"
          label="Name"
          hint="Name a key ingredient such as retinol, and plans will check it against health answers."
          autoCapitalize="words"
          nextName="brand"
        />
        <FormField
          form={form}
          name="brand"
          label="Brand"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </Card>
      <Card title="Category">
        <ChoiceGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category.field.value}
          onChange={category.field.onChange}
        />
        {category.fieldState.error && <Banner tone="danger" message="Pick a category" />}
      </Card>
      {product && <DeleteProductButton product={product} onBeforeLeave={form.releaseGuard} />}
    </FormScreen>
  );
}

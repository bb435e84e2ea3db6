import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addLibraryProduct } from '../../domain/planEditing.js';
import {
  createProductLine,
  formatProductName,
  groupByCategory,
  isSameProduct,
} from '../../domain/products.js';
import { findProductExclusion } from '../../domain/ruleMatching.js';
import { useProducts } from '../../hooks/useStoreValue.js';
import { palette, spacing } from '../../utils/theme.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import { Row } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';
import ProductLineSheet from './ProductLineSheet.js';
import Reason from './Reason.js';

const MAX_LIBRARY_CHIPS = 4;

export default function ProductsCard({ plan, suggestion, rules, allergies, onChange }) {
  const library = useProducts();
  const [editedLine, setEditedLine] = useState(null);
  // Null while a new line is being added.
  const [editedIndex, setEditedIndex] = useState(null);

  const listUnusedProducts = (category) =>
    library.filter(
      (product) =>
        product.category === category &&
        !plan.products.some((line) => isSameProduct(line, product)),
    );

  function startEditing(line, index) {
    setEditedLine(line);
    setEditedIndex(index);
  }

  /** A null `newLine` removes the line being edited. */
  function finishEditing(newLine) {
    const products =
      editedIndex === null
        ? [...plan.products, newLine]
        : plan.products.map((line, index) => (index === editedIndex ? newLine : line));
    onChange({ ...plan, products: products.filter(Boolean) });
    setEditedLine(null);
  }

  function renderLine(line) {
    const index = plan.products.indexOf(line);
    return (
      <ListRow
        key={index}
        title={formatProductName(line)}
        subtitle={line.usage}
        onPress={() => startEditing(line, index)}
      >
        <Reason
          exclusion={findProductExclusion(rules, line)}
          reason={suggestion.reasons.get(line.name)}
        />
      </ListRow>
    );
  }

  function renderLibraryChip(product) {
    const isExcluded = findProductExclusion(rules, product) !== null;
    const label = isExcluded ? `${product.name} (not advised)` : product.name;
    return (
      <Chip
        key={product.id}
        label={label}
        icon={isExcluded ? 'warning-outline' : 'bookmark-outline'}
        aria-label={`Use ${label}`}
        onPress={() => onChange(addLibraryProduct(plan, product))}
      />
    );
  }

  function renderCategory({ category, label, pluralLabel, products }) {
    return (
      <View key={category} role="group" aria-label={pluralLabel} style={styles.category}>
        <Text variant="overline">{pluralLabel}</Text>
        {products.map(renderLine)}
        <Row wraps gap="sm" style={styles.chips}>
          {listUnusedProducts(category).slice(0, MAX_LIBRARY_CHIPS).map(renderLibraryChip)}
          <Chip
            label="Add"
            icon="add"
            aria-label={`Add ${label}`}
            onPress={() => startEditing(createProductLine({ category, name: '' }), null)}
          />
        </Row>
      </View>
    );
  }

  return (
    <Card title="Home products" icon="flask-outline">
      {allergies !== '' && <Banner tone="warning" title="Allergies" message={allergies} />}
      <Text variant="caption">
        {library.length > 0
          ? 'Tap one of your library’s products to use it, or a line to edit it.'
          : 'Tap a line to edit it. Products saved in your library, under Settings, appear here.'}
      </Text>
      {groupByCategory(plan.products).map(renderCategory)}
      {editedLine && (
        <ProductLineSheet
          line={editedLine}
          libraryProducts={listUnusedProducts(editedLine.category)}
          onSave={finishEditing}
          onRemove={editedIndex === null ? undefined : () => finishEditing(null)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  category: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  chips: { rowGap: 0 },
});

import { router } from 'expo-router';
import { useState } from 'react';
import Button from '../../../components/ui/Button.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import ListRow, { RowGroup } from '../../../components/ui/ListRow.js';
import Screen, { ListBody } from '../../../components/ui/Screen.js';
import SearchField from '../../../components/ui/SearchField.js';
import { groupByCategory } from '../../../domain/products.js';
import { useSearch } from '../../../hooks/useSearch.js';
import { useProducts } from '../../../hooks/useStoreValue.js';

function renderCategory({ item }) {
  return (
    <RowGroup title={item.pluralLabel}>
      {item.products.map(({ id, name, brand }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={brand}
          onPress={() => router.navigate(`/products/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

export default function ProductLibraryRoute() {
  const products = useProducts();
  const [query, setQuery] = useState('');
  const groups = groupByCategory(useSearch(products, query));
  const hasProducts = products.length > 0;

  return (
    <Screen
      title="Product library"
      footer={
        <Button label="Add product" icon="add" onPress={() => router.navigate('/products/new')} />
      }
    >
      <ListBody
        data={groups.filter((group) => group.products.length > 0)}
        keyExtractor={(group) => group.category}
        renderItem={renderCategory}
        header={
          hasProducts && (
            <SearchField label="Search products" value={query} onChangeText={setQuery} />
          )
        }
        ListEmptyComponent={
          hasProducts ? (
            <EmptyState
              icon="search-outline"
              title="No matching products"
              message="Try part of the name or the brand."
            />
          ) : (
            <EmptyState
              icon="flask-outline"
              title="No products yet"
              message="Add the products you recommend, and each is one tap away when you plan."
            />
          )
        }
      />
    </Screen>
  );
}

import { useDeferredValue, useMemo, useState } from 'react';

import { useCollectionItems } from '@/contexts/collection-context';
import {
  buildSortedEntries,
  filterEntries,
  listCountries,
  type FilterResult,
  type SortOrder,
} from '@/lib/collection-list';

export interface CollectionListState extends FilterResult {
  countries: string[];
  query: string;
  country: string | null;
  sortOrder: SortOrder;
  setQuery: (query: string) => void;
  setCountry: (country: string | null) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
}

export function useCollectionList(): CollectionListState {
  const items = useCollectionItems();
  const [query, setQuery] = useState('');
  const [country, setCountry] = useState<string | null>(null);
  const [sortOrder, setSortOrder] = useState<SortOrder>('value');
  const deferredQuery = useDeferredValue(query);

  const countries = useMemo(() => listCountries(items), [items]);
  // The selected country's last item can be deleted or edited, which removes its chip.
  if (country !== null && !countries.includes(country)) {
    setCountry(null);
  }

  const entries = useMemo(() => buildSortedEntries(items, sortOrder), [items, sortOrder]);
  const filterResult = useMemo(
    () => filterEntries(entries, { query: deferredQuery, country }),
    [entries, deferredQuery, country],
  );

  return {
    ...filterResult,
    countries,
    query,
    country,
    sortOrder,
    setQuery,
    setCountry,
    setSortOrder,
  };
}

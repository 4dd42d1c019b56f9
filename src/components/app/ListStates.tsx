import type { ReactNode } from 'react';

import type { PagedList } from '@/hooks/cache/usePagedQuery';

import { ErrorState } from './ErrorState';

interface ListStatesProps {
  list: PagedList<unknown>;
  skeleton: ReactNode;
  emptyState: ReactNode;
  children: ReactNode;
}

/** Shows `children` when the list has items, and its loading, error or empty state otherwise. */
export function ListStates({ list, skeleton, emptyState, children }: ListStatesProps): ReactNode {
  if (list.items.length > 0) {
    return children;
  }
  if (list.error) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return list.isLoading ? skeleton : emptyState;
}

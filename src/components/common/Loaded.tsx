import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardSkeleton } from './CardSkeleton';
import { ErrorState } from './ErrorState';

export interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Draws a query's data, and until then a skeleton, or its error with a way to try again. */
export function Loaded<Data>({ query, skeleton = <CardSkeleton />, children }: LoadedProps<Data>) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? skeleton : children(query.data);
}

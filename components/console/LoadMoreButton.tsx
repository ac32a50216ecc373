import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { showErrorToast } from '@/lib/toasts';

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { throwOnError: boolean }) => Promise<unknown>;
}

/** Follows a list from `usePagedList`. Draws nothing after the last page. */
export function LoadMoreButton({ query }: { query: PagedQuery }) {
  if (!query.hasNextPage) {
    return null;
  }
  const loadNextPage = () => void query.fetchNextPage({ throwOnError: true }).catch(showErrorToast);
  return (
    <Row justify="center">
      <Button
        label="Show more"
        variant="secondary"
        loading={query.isFetchingNextPage}
        onPress={loadNextPage}
      />
    </Row>
  );
}

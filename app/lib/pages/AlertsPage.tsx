import type { ReactElement } from 'react';
import { EmptyInbox } from '../components/alerts/EmptyInbox';
import { InboxCard } from '../components/alerts/InboxCard';
import { InboxFilters } from '../components/alerts/InboxFilters';
import { PushBanner } from '../components/alerts/PushBanner';
import { RefreshBanner } from '../components/alerts/RefreshBanner';
import { Button } from '../components/commons/Button';
import { CardList } from '../components/commons/CardList';
import { Page } from '../components/commons/Page';
import { useInbox } from '../hooks/alerts/useInbox';

export function AlertsPage(): ReactElement {
  const inbox = useInbox();
  const { hasMore, isLoadingMore, loadMore } = inbox.list;
  return (
    <Page title="Alerts" toolbar={<InboxFilters inbox={inbox} />}>
      <CardList
        items={inbox.alerts}
        renderCard={(alert) => <InboxCard alert={alert} />}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <RefreshBanner list={inbox.list} />
            <PushBanner />
          </>
        }
        ListEmptyComponent={<EmptyInbox inbox={inbox} />}
        ListFooterComponent={
          hasMore ? <Button variant="quiet" label="Show older alerts" busy={isLoadingMore} onPress={loadMore} /> : null
        }
      />
    </Page>
  );
}

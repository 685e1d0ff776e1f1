import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AlertCard } from '../components/alerts/AlertCard';
import { EmptyInbox } from '../components/alerts/EmptyInbox';
import { InboxFilters } from '../components/alerts/InboxFilters';
import { PushBanner } from '../components/alerts/PushBanner';
import { Button } from '../components/commons/Button';
import { CardList } from '../components/commons/CardList';
import { Page } from '../components/commons/Page';
import { useInbox } from '../hooks/alerts/useInbox';
import type { TabRoutes } from '../navigation/routes';

export function AlertsPage({ route }: BottomTabScreenProps<TabRoutes, 'Alerts'>): ReactElement {
  const inbox = useInbox(route.params?.plantId);
  const { hasMore, isLoadingMore, loadMore } = inbox.list;
  return (
    <Page title="Alerts" toolbar={<InboxFilters inbox={inbox} />}>
      <CardList
        items={inbox.alerts}
        renderCard={(alert) => <AlertCard alert={alert} />}
        onEndReached={loadMore}
        ListHeaderComponent={<PushBanner />}
        ListEmptyComponent={<EmptyInbox inbox={inbox} />}
        ListFooterComponent={
          hasMore ? <Button variant="quiet" label="Show older alerts" busy={isLoadingMore} onPress={loadMore} /> : null
        }
      />
    </Page>
  );
}

import type { ReactElement } from 'react';
import { EmptyInbox } from '../components/alerts/EmptyInbox';
import { GroupCard } from '../components/alerts/GroupCard';
import { InboxFilters } from '../components/alerts/InboxFilters';
import { PushBanner } from '../components/alerts/PushBanner';
import { RefreshBanner } from '../components/alerts/RefreshBanner';
import { Button } from '../components/commons/Button';
import { CardList } from '../components/commons/CardList';
import { Page } from '../components/commons/Page';
import { Text } from '../components/primitives/Text';
import { useInbox } from '../hooks/alerts/useInbox';
import { tw } from '../utils/theme';

export function AlertsPage(): ReactElement {
  const inbox = useInbox();
  const { hasMore, isLoadingMore, loadMore } = inbox.list;
  return (
    <Page title="Alerts" toolbar={<InboxFilters inbox={inbox} />}>
      <CardList
        // Another segment or filter is another list, which starts at the top.
        key={JSON.stringify(inbox.filter)}
        items={inbox.cards}
        renderCard={(card) => <GroupCard group={card} place={card.place} />}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <RefreshBanner list={inbox.list} />
            <PushBanner />
            {inbox.lastingText && (
              <Text variant="heading" style={tw`pb-2.5`}>
                {inbox.lastingText}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={<EmptyInbox inbox={inbox} />}
        footer={
          hasMore ? <Button variant="quiet" label="Show older alerts" busy={isLoadingMore} onPress={loadMore} /> : null
        }
      />
    </Page>
  );
}

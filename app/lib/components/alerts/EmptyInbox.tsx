import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactElement } from 'react';
import type { Inbox } from '../../hooks/alerts/useInbox';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../commons/Button';
import { EmptyState, Unloaded } from '../commons/States';

export function EmptyInbox({ inbox: { list, filter, isFiltered, change } }: { inbox: Inbox }): ReactElement {
  const offline = useIsOffline();
  if (!list.data) return <Unloaded resource={list} />;
  if (isFiltered) {
    return (
      <EmptyState icon={Funnel} title="No alerts match" message="Other plants, states or severities may have some.">
        <Button
          variant="outline"
          label="Clear filters"
          onPress={() => change({ plantId: undefined, state: undefined, severity: undefined })}
        />
      </EmptyState>
    );
  }
  if (offline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="None when last connected"
        message="An alert raised since then will show once you are back online."
      />
    );
  }
  if (filter.view === 'all') {
    return (
      <EmptyState
        icon={Bell}
        title="No alerts yet"
        message="One opens here when a value leaves its range or a plant stops reporting."
      />
    );
  }
  return (
    <EmptyState
      icon={CheckCheck}
      title="Nothing needs attention"
      message="New alerts appear here the moment they open."
    >
      <Button variant="outline" label="Show earlier alerts" onPress={() => change({ view: 'all' })} />
    </EmptyState>
  );
}

import type { Alert } from '@biogas/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { type Resource, useAlertCounts } from '../../hooks/data';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import { tw } from '../../utils/theme';
import { InboxCard } from '../alerts/InboxCard';
import { CountBadge } from '../commons/Badge';
import { Container } from '../primitives/Container';
import { Grid } from '../primitives/Grid';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const MOST_CARDS = 10;
const GAP = 10;

/** "Nothing" is said only when the server has just said so. */
function AllClear({ attention }: { attention: Resource<Alert[]> }): ReactElement {
  const unknown = useIsOffline() || attention.error !== null;
  const known = attention.data ? 'Nothing needs attention' : 'Checking for alerts…';
  return (
    <Container style={tw`pt-4`}>
      <Row style={tw`min-h-12 gap-2.5 rounded-card bg-tint px-3.5 py-2`}>
        <Icon glyph={unknown ? CloudOff : CheckCheck} />
        <Text variant="label" style={tw`flex-1`}>
          {unknown ? 'Cannot check for new alerts' : known}
        </Text>
      </Row>
    </Container>
  );
}

function SidewaysCards({ alerts }: { alerts: Alert[] }): ReactElement {
  // With several, the next card shows at the edge to say that the row scrolls.
  const width = useWindowDimensions().width - (alerts.length > 1 ? 56 : 32);
  return (
    <ScrollView
      horizontal
      snapToInterval={width + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[tw`px-4`, { gap: GAP }]}
    >
      {alerts.slice(0, MOST_CARDS).map((alert) => (
        <View key={alert.id} style={{ width }}>
          <InboxCard alert={alert} />
        </View>
      ))}
    </ScrollView>
  );
}

export function AttentionRow({
  attention,
  onSeeAll,
}: {
  attention: Resource<Alert[]>;
  onSeeAll: () => void;
}): ReactElement {
  const columns = useColumns();
  const count = useAlertCounts().data?.needsAttention;
  const alerts = attention.data ?? [];
  if (alerts.length === 0) return <AllClear attention={attention} />;
  return (
    <Container style={tw`px-0 pt-2`}>
      <Row style={tw`px-4`}>
        <Text variant="heading" colour="ink" maxFontSizeMultiplier={1.3} style={tw`shrink`}>
          Needs attention
        </Text>
        {count ? <CountBadge count={count} /> : null}
        <Touchable aria-label="See all alerts" onPress={onSeeAll} style={tw`ml-auto justify-center`}>
          <Text variant="label" colour="ink" style={tw`underline`}>
            See all
          </Text>
        </Touchable>
      </Row>
      {columns === 1 ? (
        <SidewaysCards alerts={alerts} />
      ) : (
        // A mouse cannot swipe, so wide screens lay the cards out.
        <View style={tw`px-4`}>
          <Grid columns={columns}>
            {alerts.slice(0, 2 * columns).map((alert) => (
              <InboxCard key={alert.id} alert={alert} />
            ))}
          </Grid>
        </View>
      )}
    </Container>
  );
}

import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useAttention, useLasting } from '../../hooks/alerts/useAttention';
import { type Resource, useAlertCounts } from '../../hooks/data';
import { useColumns } from '../../hooks/useColumns';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { AlertGroup } from '../../utils/alertGroups';
import { tw } from '../../utils/theme';
import { GroupCard } from '../alerts/GroupCard';
import { CountBadge } from '../commons/Badge';
import { TONE_ICONS } from '../commons/ToneLabel';
import { Container } from '../primitives/Container';
import { Grid } from '../primitives/Grid';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const MOST_CARDS = 10;
const GAP = 10;

const LINE = 'min-h-12 flex-row items-center gap-2.5 rounded-card px-3.5 py-2';

/** "Nothing" is said only when the server has just said so, and no alert lasts. */
function NothingNew({ attention, onSeeAll }: { attention: Resource<unknown>; onSeeAll: () => void }): ReactElement {
  const unknown = useIsOffline() || attention.error !== null;
  const lasting = useLasting();
  const known = attention.data ? 'Nothing needs attention' : 'Checking for alerts…';
  return (
    <Container style={tw`gap-2 pt-4`}>
      {lasting && (
        <Touchable onPress={onSeeAll} style={tw`${LINE} bg-${lasting.tone}-soft`}>
          <Icon glyph={TONE_ICONS[lasting.tone]} colour={lasting.tone} />
          <Text variant="label" colour={lasting.tone} style={tw`flex-1`}>
            {lasting.text}
          </Text>
          <Icon glyph={ChevronRight} colour={lasting.tone} />
        </Touchable>
      )}
      {(unknown || !lasting) && (
        <View style={tw`${LINE} bg-tint`}>
          <Icon glyph={unknown ? CloudOff : CheckCheck} />
          <Text variant="label" style={tw`flex-1`}>
            {unknown ? 'Cannot check for new alerts' : known}
          </Text>
        </View>
      )}
    </Container>
  );
}

function SidewaysCards({ groups }: { groups: AlertGroup[] }): ReactElement {
  // With several, the next card shows at the edge to say that the row scrolls.
  const width = useWindowDimensions().width - (groups.length > 1 ? 56 : 32);
  return (
    <ScrollView
      horizontal
      snapToInterval={width + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[tw`px-4`, { gap: GAP }]}
    >
      {groups.slice(0, MOST_CARDS).map((group, place) => (
        <View key={group.id} style={{ width }}>
          <GroupCard group={group} place={place} />
        </View>
      ))}
    </ScrollView>
  );
}

export function AttentionRow({ onSeeAll }: { onSeeAll: () => void }): ReactElement {
  const columns = useColumns();
  const attention = useAttention();
  const count = useAlertCounts().needsAttention;
  const groups = attention.data ?? [];
  if (groups.length === 0) return <NothingNew attention={attention} onSeeAll={onSeeAll} />;
  return (
    <Container style={tw`px-0 pt-2`}>
      <Row style={tw`px-4`}>
        <Text variant="heading" colour="ink" maxFontSizeMultiplier={1.3} style={tw`shrink`}>
          Needs attention
        </Text>
        <CountBadge count={count} />
        <Touchable aria-label="See all alerts" onPress={onSeeAll} style={tw`ml-auto justify-center`}>
          <Text variant="label" colour="ink" style={tw`underline`}>
            See all
          </Text>
        </Touchable>
      </Row>
      {columns === 1 ? (
        <SidewaysCards groups={groups} />
      ) : (
        // A mouse cannot swipe, so wide screens lay the cards out.
        <View style={tw`px-4`}>
          <Grid columns={columns}>
            {groups.slice(0, 2 * columns).map((group, place) => (
              <GroupCard key={group.id} group={group} place={place} />
            ))}
          </Grid>
        </View>
      )}
    </Container>
  );
}

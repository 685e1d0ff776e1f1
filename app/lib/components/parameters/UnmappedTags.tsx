import { LIMITS, SECOND } from '@biogas/core';
import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDismissTag, useNow, usePlant, useUnmappedTags } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAge } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { Button } from '../commons/Button';
import { ConfirmDialog } from '../commons/ConfirmDialog';
import { IconButton } from '../commons/IconButton';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { Row } from '../primitives/Row';
import { lastValueText } from './TagChoices';

const SHOWN_AT_FIRST = 3;

/** Tags that the collector sends and no parameter claims. */
export function UnmappedTags({
  plantId,
  onPick,
}: {
  plantId: string;
  onPick: (tag: string) => void;
}): ReactElement | null {
  const tags = useUnmappedTags(plantId, useIsFocused()).data ?? [];
  const now = useNow(10 * SECOND);
  const [all, setAll] = useState(false);
  const [dismissing, setDismissing] = useState<string>();
  const dismissal = useDismissTag(plantId);
  const droppedTag = usePlant(plantId).data?.droppedTag;
  const offline = useIsOffline();
  if (tags.length === 0) return null;
  return (
    <Section
      title="Unmapped tags"
      caption="The collector sends these, but no parameter uses them. Pick one to map it; its readings are kept."
    >
      {droppedTag && (
        <Banner tone="warn" title="Readings of some tags were dropped">
          A plant keeps {LIMITS.unmappedTagsPerPlant} unmapped tags, which left no room for others, such as {droppedTag}
          . Map or dismiss some to make room.
        </Banner>
      )}
      <ListGroup>
        {(all ? tags : tags.slice(0, SHOWN_AT_FIRST)).map((unmapped) => (
          <Row key={unmapped.tag} style={tw`gap-1`}>
            <View style={tw`flex-1`}>
              <ListRow
                title={unmapped.tag}
                detail={`${lastValueText(unmapped)} · ${formatAge(unmapped.lastSeenAt, now)}`}
                onPress={() => onPick(unmapped.tag)}
              />
            </View>
            <IconButton
              icon={EyeOff}
              label={`Dismiss ${unmapped.tag}`}
              disabled={offline}
              onPress={() => setDismissing(unmapped.tag)}
            />
          </Row>
        ))}
        {!all && tags.length > SHOWN_AT_FIRST && (
          <Button compact variant="quiet" label={`Show all ${tags.length}`} onPress={() => setAll(true)} />
        )}
      </ListGroup>
      {dismissing && (
        <ConfirmDialog
          title="Dismiss this tag?"
          message={`${dismissing} leaves this list. Its readings are still kept, and you can map it by typing its name.`}
          confirmLabel="Dismiss"
          onConfirm={() => dismissal.mutateAsync(dismissing)}
          onClose={() => setDismissing(undefined)}
        />
      )}
    </Section>
  );
}

import { SECOND } from '@biogas/core';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useNow, useUnmappedTags } from '../../hooks/data';
import { formatAge } from '../../utils/dates';
import { Button } from '../commons/Button';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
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
  const tags = useUnmappedTags(plantId).data ?? [];
  const now = useNow(10 * SECOND);
  const [all, setAll] = useState(false);
  if (tags.length === 0) return null;
  return (
    <Section
      title="Unmapped tags"
      caption="The collector sends these, but no parameter uses them. Pick one to map it; its readings are kept."
    >
      <ListGroup>
        {(all ? tags : tags.slice(0, SHOWN_AT_FIRST)).map((unmapped) => (
          <ListRow
            key={unmapped.tag}
            icon={Tag}
            title={unmapped.tag}
            detail={`${lastValueText(unmapped)} · ${formatAge(unmapped.lastSeenAt, now)}`}
            onPress={() => onPick(unmapped.tag)}
          />
        ))}
        {!all && tags.length > SHOWN_AT_FIRST && (
          <Button compact variant="quiet" label={`Show all ${tags.length}`} onPress={() => setAll(true)} />
        )}
      </ListGroup>
    </Section>
  );
}

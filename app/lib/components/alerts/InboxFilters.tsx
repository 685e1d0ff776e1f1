import type { ReactElement } from 'react';
import type { Inbox } from '../../hooks/alerts/useInbox';
import { SEVERITY_OPTIONS } from '../../utils/alerts';
import { tw } from '../../utils/theme';
import { SelectChip } from '../commons/Chip';
import type { Choice } from '../commons/OptionDialog';
import { Segments } from '../commons/Segments';
import { Row } from '../primitives/Row';

const STATE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'acknowledged', label: 'Acknowledged' },
  { value: 'resolved', label: 'Resolved' },
] as const;

/** Dark while it narrows the list, so that a forgotten filter is seen. */
function FilterChip<Value>({ all, options, ...choice }: Choice<Value | undefined> & { all: string }): ReactElement {
  const active = choice.value !== undefined;
  return (
    <SelectChip
      dark={active}
      text={active ? undefined : choice.label}
      options={[{ value: undefined, label: all }, ...options]}
      {...choice}
    />
  );
}

export function InboxFilters({ inbox }: { inbox: Inbox }): ReactElement {
  const { filter, change, plants, attentionCount } = inbox;
  return (
    <>
      <Segments<Inbox['filter']['view']>
        label="Alerts to show"
        options={[
          { value: 'attention', label: 'Needs attention', count: attentionCount },
          { value: 'all', label: 'All alerts' },
        ]}
        value={filter.view}
        onChange={(view) => change({ view, state: undefined })}
      />
      <Row style={tw`flex-wrap gap-y-0`}>
        <FilterChip
          label="Plant"
          all="All plants"
          options={plants.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.plantId}
          onChange={(plantId) => change({ plantId })}
        />
        <FilterChip
          label="State"
          all="Any state"
          options={STATE_OPTIONS}
          value={filter.state}
          onChange={(state) => change(state ? { state, view: 'all' } : { state })}
        />
        <FilterChip
          label="Severity"
          all="Any severity"
          options={SEVERITY_OPTIONS}
          value={filter.severity}
          onChange={(severity) => change({ severity })}
        />
      </Row>
    </>
  );
}

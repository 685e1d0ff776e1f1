import { formatExactDuration, LIMITS, type ReportSummary } from '@biogas/core';
import type { ReactElement } from 'react';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatSpanIn, knowsZone } from '../../utils/calendar';
import { formatWhole } from '../../utils/words';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { Text } from '../primitives/Text';

const MOST_SHOWN = 20;

interface Props {
  title: string;
  caption: string;
  /** The first of `count`. */
  items: { from: string; to: string; title: string; note?: string }[];
  count: number;
}

function whereTheRestIs(count: number): string {
  if (count <= LIMITS.reportListRows) return `The PDF has all ${count}.`;
  return `The PDF has the first ${LIMITS.reportListRows}, and the CSV all ${formatWhole(count)}.`;
}

function SpanList({ title, caption, items, count }: Props): ReactElement {
  const timeZone = useTimeZone();
  const shown = items.slice(0, MOST_SHOWN);
  const zone = knowsZone(timeZone) ? timeZone : 'this device’s';
  return (
    <Section title={`${title} (${formatWhole(count)})`} caption={`${caption}, in ${zone} time.`}>
      <ListGroup>
        {shown.map((item, index) => (
          <ListRow
            key={index}
            title={item.title}
            detail={[formatSpanIn(item.from, item.to, timeZone), item.note].filter(Boolean).join('\n')}
          />
        ))}
      </ListGroup>
      {count > shown.length && <Text variant="caption">{whereTheRestIs(count)}</Text>}
    </Section>
  );
}

export function Gaps({ summary: { gaps, gapCount }, of }: { summary: ReportSummary; of: string }): ReactElement {
  if (gapCount === 0) return <Section title="Gaps" caption={`There are no gaps in the ${of} readings.`} />;
  const items = gaps.map((gap) => ({ ...gap, title: formatExactDuration(Date.parse(gap.to) - Date.parse(gap.from)) }));
  return <SpanList title="Gaps" caption={`Times with no usable ${of} reading`} items={items} count={gapCount} />;
}

export function Mutes({ mutes, muteCount }: NonNullable<ReportSummary['alarms']>): ReactElement {
  if (muteCount === 0) return <Section title="Mutes" caption="Nothing was muted in this period." />;
  const items = mutes.map(({ parameterName, byName, reason, ...span }) => ({
    ...span,
    title: parameterName ?? 'The whole plant',
    note: `${byName}: “${reason}”`,
  }));
  return <SpanList title="Mutes" caption="When alerts were logged but not announced" items={items} count={muteCount} />;
}

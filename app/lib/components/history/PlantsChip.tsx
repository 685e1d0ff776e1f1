import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import type { LivePlant } from '../../hooks/data';
import { MOST_PLANTS } from '../../utils/history';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Chip } from '../commons/Chip';
import { Dialog } from '../commons/Dialog';
import { CheckList } from '../forms/CheckList';
import { Text } from '../primitives/Text';

interface Props {
  /** Every plant but the one that is open. */
  others: LivePlant[];
  value: string[];
  onChange: (plantIds: string[]) => void;
}

export function PlantsChip({ others, value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const comparing = value.length > 0;
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        icon={comparing ? ChevronDown : Plus}
        label={comparing ? `${value.length + 1} plants` : 'Plants'}
        aria-label={comparing ? `Compare plants: ${value.length + 1} plants` : 'Compare plants'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="Compare plants"
          onClose={close}
          actions={<Button compact label="Done" onPress={close} style={tw`grow`} />}
        >
          <Text variant="caption" style={tw`text-center`}>
            Add up to {MOST_PLANTS - 1} to this one. Their parameters are matched by kind.
          </Text>
          <CheckList label="Other plants" items={others} value={value} onChange={onChange} most={MOST_PLANTS - 1} />
        </Dialog>
      )}
    </>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useCan, useParameters } from '../../hooks/data';
import { Button } from '../commons/Button';
import { Chip } from '../commons/Chip';
import { MuteDialog } from './MuteDialog';

interface Props {
  plantId: string;
  /** Without one, the whole plant. */
  parameterId?: string | null;
  /** A chip, for a narrow row. */
  compact?: boolean;
}

/** Shows only to those who may mute. */
export function MuteButton({ plantId, parameterId, compact }: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  const parameters = useParameters(plantId).data;
  const parameter = parameters?.find(({ id }) => id === parameterId);
  if (!useCan('operate')) return null;
  const label = `Mute ${parameter?.name ?? 'alerts'}`;
  const button = {
    disabled: !parameters,
    onPress: () => setOpen(true),
  };
  return (
    <>
      {compact ? (
        <Chip label="Mute" aria-label={label} {...button} />
      ) : (
        <Button compact variant="outline" icon={BellOff} label={label} {...button} />
      )}
      {open && parameters && (
        <MuteDialog
          plantId={plantId}
          parameters={parameters}
          parameterId={parameter?.id ?? null}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

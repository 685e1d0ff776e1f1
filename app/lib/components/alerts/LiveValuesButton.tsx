import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useOpenPlant } from '../../hooks/plants/useOpenPlant';
import { Button } from '../commons/Button';

export function LiveValuesButton({ plantId }: { plantId: string }): ReactElement {
  const openPlant = useOpenPlant();
  return (
    <Button
      compact
      variant="outline"
      icon={Activity}
      label="Open the plant’s live values"
      onPress={() => openPlant(plantId)}
    />
  );
}

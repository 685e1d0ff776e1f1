import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useParameters } from '../../hooks/data';
import type { RootNavigation } from '../../navigation/routes';
import { SelectChip } from '../commons/Chip';
import { Row } from '../primitives/Row';

/** An unmapped tag often belongs to a parameter that exists, whose tag was mistyped or has been renamed. */
export function RetagChoice({ plantId, tag }: { plantId: string; tag: string }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const parameters = useParameters(plantId).data ?? [];
  if (parameters.length === 0) return null;
  return (
    <Row>
      <SelectChip
        label="Give this tag to an existing parameter"
        options={parameters.map(({ id, name, tag: held }) => ({ value: id, label: name, detail: `Now ${held}` }))}
        value=""
        onChange={(parameterId) => navigation.replace('ParameterEditor', { plantId, parameterId, tag })}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { tw } from '../../utils/theme';
import { Chip } from '../commons/Chip';
import { Row } from '../primitives/Row';

interface Props {
  all: number;
  troubled: number;
  filtered: boolean;
  onChange: (filtered: boolean) => void;
}

export function LiveFilter({ all, troubled, filtered, onChange }: Props): ReactElement {
  const chip = (label: string, value: boolean): ReactElement => (
    <Chip
      role="radio"
      aria-checked={value === filtered}
      dark={value === filtered}
      label={label}
      onPress={() => onChange(value)}
    />
  );
  return (
    <Row role="radiogroup" aria-label="Values to show" style={tw`flex-1 gap-1.5`}>
      {chip(`All ${all}`, false)}
      {chip(`${troubled} out of range or grey`, true)}
    </Row>
  );
}

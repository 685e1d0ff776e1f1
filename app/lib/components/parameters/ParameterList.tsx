import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useCan, useParameters } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { IconButton } from '../commons/IconButton';
import { ListGroup, ListRow } from '../commons/ListRow';
import { Section } from '../commons/Section';
import { Loaded } from '../commons/States';
import { Text } from '../primitives/Text';
import { UnmappedTags } from './UnmappedTags';
import { UNWATCHED } from './Unwatched';

/** A plant's parameters as they are set up, which an administrator can add to and open. */
export function ParameterList({ plantId }: { plantId: string }): ReactElement {
  const navigation = useNavigation();
  const parameters = useParameters(plantId);
  const mayEdit = useCan('administer');
  const offline = useIsOffline();
  const open = (start?: { parameterId?: string; tag?: string }): void =>
    navigation.navigate('ParameterEditor', { plantId, ...start });
  return (
    <>
      <Section
        title="Parameters"
        action={mayEdit && <IconButton filled icon={Plus} label="Add parameter" disabled={offline} onPress={open} />}
      >
        <Loaded resource={parameters}>
          {(list) =>
            list.length === 0 ? (
              <Text colour="moss">None yet. Each tag that the collector sends needs one.</Text>
            ) : (
              <ListGroup>
                {list.map(({ id, name, tag, unit, watched }) => (
                  <ListRow
                    key={id}
                    title={name}
                    detail={[tag, unit, !watched && UNWATCHED].filter(Boolean).join(' · ')}
                    onPress={mayEdit ? () => open({ parameterId: id }) : undefined}
                  />
                ))}
              </ListGroup>
            )
          }
        </Loaded>
      </Section>
      {mayEdit && <UnmappedTags plantId={plantId} onPick={(tag) => open({ tag })} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { LoadedPage } from '../components/commons/States';
import { ParameterEditor } from '../components/parameters/ParameterEditor';
import { useParameters } from '../hooks/data';
import { useItem } from '../hooks/useItem';
import type { RootPageProps } from '../navigation/routes';

export function ParameterEditorPage({ route }: RootPageProps<'ParameterEditor'>): ReactElement {
  const { plantId, parameterId, tag } = route.params;
  return (
    <LoadedPage title="Parameter" resource={useItem(useParameters(plantId), parameterId)}>
      {({ items, item }) => (
        // Methane is what a plant needs first, but an unmapped tag could be anything.
        <ParameterEditor
          plantId={plantId}
          parameter={item}
          tag={tag}
          kind={tag || items.some(({ kind }) => kind === 'ch4') ? undefined : 'ch4'}
        />
      )}
    </LoadedPage>
  );
}

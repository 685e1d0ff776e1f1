import type { ReactElement } from 'react';
import { Permitted } from '../components/commons/Permitted';
import { LoadedPage } from '../components/commons/States';
import { RuleEditor } from '../components/rules/RuleEditor';
import { useParameters, useRules } from '../hooks/data';
import { useItem } from '../hooks/useItem';
import type { RootPageProps } from '../navigation/routes';

export function RuleEditorPage({ route }: RootPageProps<'RuleEditor'>): ReactElement {
  const { plantId, ruleId, parameterId } = route.params;
  const rules = useItem(useRules(plantId), ruleId);
  return (
    <LoadedPage title="Rule" resource={useParameters(plantId)}>
      {(parameters) => (
        <LoadedPage title="Rule" resource={rules}>
          {({ items, item }) => (
            <Permitted needs={item?.plantWide ? 'administer' : 'operate'}>
              <RuleEditor
                plantId={plantId}
                parameters={parameters}
                rules={items}
                rule={item}
                parameterId={parameterId}
              />
            </Permitted>
          )}
        </LoadedPage>
      )}
    </LoadedPage>
  );
}

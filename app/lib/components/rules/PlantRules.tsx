import { type AlertRule, canChangeRule } from '@biogas/core';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ParameterInfo, useCan, useMe, useParameters, useRules } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SEVERITIES } from '../../utils/alerts';
import { ruleDetail, ruleTitle } from '../../utils/rules';
import { tw } from '../../utils/theme';
import { Badge } from '../commons/Badge';
import { Button } from '../commons/Button';
import { CardList } from '../commons/CardList';
import { ListGroup, ListRow } from '../commons/ListRow';
import { OfflineReason } from '../commons/OfflineReason';
import { EmptyState, Unloaded } from '../commons/States';
import { Unwatched } from '../parameters/Unwatched';
import { Text } from '../primitives/Text';

function ParameterRules({ parameter, rules }: { parameter: ParameterInfo; rules: AlertRule[] }): ReactElement {
  const navigation = useNavigation();
  const member = useMe()?.member;
  const { plantId, name, unit, watched } = parameter;
  return (
    <ListGroup>
      <View style={tw`gap-0.5 py-2.5`}>
        <Text variant="label">{name}</Text>
        {!watched && <Unwatched />}
        {watched && rules.length === 0 && <Text variant="caption">Only a colleague’s own rule watches this.</Text>}
      </View>
      {rules.map((rule) => (
        <ListRow
          key={rule.id}
          title={ruleTitle(rule, unit)}
          detail={ruleDetail(rule)}
          trailing={rule.enabled ? <Badge {...SEVERITIES[rule.severity]} /> : <Badge label="Off" tone="idle" />}
          onPress={
            member && canChangeRule(member, rule)
              ? () => navigation.navigate('RuleEditor', { plantId, ruleId: rule.id })
              : undefined
          }
        />
      ))}
    </ListGroup>
  );
}

/** The member's own rules and the plant-wide ones, under the parameter that each watches. */
export function PlantRules({ plantId }: { plantId: string }): ReactElement {
  const navigation = useNavigation();
  const parameters = useParameters(plantId);
  const rules = useRules(plantId);
  const mayAdd = useCan('operate');
  const offline = useIsOffline();
  if (!parameters.data || !rules.data) return <Unloaded resource={parameters.data ? rules : parameters} />;
  const all = rules.data;
  return (
    <CardList
      items={parameters.data}
      extraData={all}
      renderCard={(parameter) => (
        <ParameterRules parameter={parameter} rules={all.filter(({ parameterId }) => parameterId === parameter.id)} />
      )}
      ListHeaderComponent={
        mayAdd && parameters.data.length > 0 ? (
          <View style={tw`gap-2 pb-3`}>
            <Button
              compact
              icon={Plus}
              label="Add rule"
              disabled={offline}
              onPress={() => navigation.navigate('RuleEditor', { plantId })}
              style={tw`w-full max-w-dialog`}
            />
            <OfflineReason />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={Gauge}
          title="Nothing to watch yet"
          message="A rule needs a parameter, which an administrator adds in the plant’s set-up."
        />
      }
    />
  );
}

import { type Alert, brokenBounds, describeBounds } from '@biogas/core';
import type { ReactElement } from 'react';
import { useKnownAlert, useMe } from '../../hooks/data';
import { ToneLabel } from '../commons/ToneLabel';
import { Text } from '../primitives/Text';

/** Ties a warning to the critical alert that speaks for it, so that it reads as neither a second fault nor the worst. */
function Cover({ criticalId }: { criticalId: string }): ReactElement {
  const critical = useKnownAlert(criticalId);
  const limit = critical ? `, ${describeBounds(brokenBounds(critical), critical.unit ?? '')}` : '';
  return <ToneLabel tone="alarm" text={`Covered by a critical alert${limit}`} />;
}

function Owner({ alert: { ownerId, ownerName } }: { alert: Alert }): ReactElement {
  const isMine = useMe()?.user.id === ownerId;
  return <Text variant="caption">{`From ${isMine ? 'your' : `${ownerName ?? 'a colleague'}’s`} personal rule`}</Text>;
}

/** What sets an alert apart from an ordinary one of the plant's. */
export function AlertRemarks({ alert, brief }: { alert: Alert; brief?: boolean }): ReactElement {
  const { cause } = alert;
  return (
    <>
      {cause !== null && (
        <Text variant="caption" colour="ink" numberOfLines={brief ? 2 : undefined}>
          {`Cause: ${cause}`}
        </Text>
      )}
      {alert.ownerId !== null && <Owner alert={alert} />}
      {alert.coveredBy !== null && <Cover criticalId={alert.coveredBy} />}
    </>
  );
}

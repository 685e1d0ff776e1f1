import { DAY } from '@biogas/core';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/data';
import { formatDate } from '../../utils/dates';
import { Banner } from '../commons/Banner';

export function DeletionBanner(): ReactElement | null {
  const organisation = useMe()?.organisation;
  if (!organisation?.deletionRequestedAt) return null;
  const due = formatDate(Date.parse(organisation.deletionRequestedAt) + 30 * DAY);
  return (
    <Banner tone="alarm" title={`${organisation.name} will be deleted on ${due}`}>
      Monitoring goes on until then. An administrator can cancel the deletion in Settings.
    </Banner>
  );
}

import type { Permission } from '@biogas/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useCan } from '../../hooks/data';
import { Page } from './Page';
import { EmptyState } from './States';

/** Takes a screen's place for someone whose role does not allow it: a link led them here, or their role has changed. */
export function Permitted({ needs, children }: { needs: Permission; children: ReactNode }): ReactNode {
  if (useCan(needs)) return children;
  const who = needs === 'administer' ? 'an administrator' : 'an operator or an administrator';
  return (
    <Page back title="Not permitted">
      <EmptyState icon={Lock} title="Your role does not allow this" message={`Ask ${who} to make the change.`} />
    </Page>
  );
}

/** The same, as a screen's `layout`. */
export function needing(permission: Permission): (screen: { children: ReactNode }) => ReactElement {
  return function Layout({ children }) {
    return <Permitted needs={permission}>{children}</Permitted>;
  };
}

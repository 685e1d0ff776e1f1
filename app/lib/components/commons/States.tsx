import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ApiError, Resource } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLOURS, tw } from '../../utils/theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Button } from './Button';
import { Page } from './Page';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <View style={tw`w-full max-w-dialog items-center gap-2 self-center px-4 py-10`}>
      <View style={tw`mb-2 h-18 w-18 items-center justify-center rounded-card bg-tint`}>
        <Icon glyph={icon} size={34} />
      </View>
      <Text variant="heading" style={tw`text-center`}>
        {title}
      </Text>
      <Text colour="moss" style={tw`mb-2 text-center`}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return <ActivityIndicator aria-label="Loading" size="large" color={COLOURS.forest} style={tw`py-16`} />;
}

function ErrorState({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactElement {
  const offline = useIsOffline();
  if (error.isDenied) return <EmptyState icon={SearchX} title="Not available" message={error.message} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={offline ? 'Not saved on this device' : 'Could not load this'}
      message={offline ? 'It will load when you are back online.' : error.message}
    >
      <Button variant="outline" label="Retry" onPress={onRetry} style={tw`px-8`} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

/** Why a resource has no data: a spinner, or its error with Retry. */
export function Unloaded({ resource }: { resource: Resource<unknown> }): ReactElement {
  const { error, isLoading, refetch } = resource;
  return error && !isLoading ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

/** Draws a resource's data, or else why there is none. */
export function Loaded<Data>({ resource, children }: LoadedProps<Data>): ReactNode {
  return resource.data === undefined ? <Unloaded resource={resource} /> : children(resource.data);
}

/** The same for a whole page, which keeps a title and a way back while it has no data. */
export function LoadedPage<Data>({ title, resource, children }: LoadedProps<Data> & { title: string }): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  return (
    <Page back title={title}>
      <Unloaded resource={resource} />
    </Page>
  );
}

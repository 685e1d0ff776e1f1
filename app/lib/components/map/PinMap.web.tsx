import { useQuery } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PinMapProps } from '../../utils/map';
import { tw } from '../../utils/theme';
import { EmptyState, LoadingState } from '../commons/States';

export function canShowMap(): boolean {
  return true;
}

/** Leaflet and the outlines are fetched when a map is first shown, and not with the app. */
export function PinMap(props: PinMapProps): ReactElement {
  const { data: loaded, isError } = useQuery({
    queryKey: ['outlineMap'],
    queryFn: () => import('./OutlineMap'),
    staleTime: Infinity,
    structuralSharing: false,
  });
  return (
    <View style={[tw`justify-center overflow-hidden rounded-card border-2 border-chalk`, { height: props.height }]}>
      {loaded ? (
        <loaded.OutlineMap {...props} />
      ) : isError ? (
        <EmptyState icon={MapIcon} title="The map did not load" message="It needs a connection the first time." />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

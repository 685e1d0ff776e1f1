import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Page, PageBody } from '../commons/Page';
import { EmptyState } from '../commons/States';
import { Text } from '../primitives/Text';

function BrokenPage({ cause, onRetry }: { cause: string; onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <Page back={navigation.canGoBack()} title="Page error">
      <PageBody>
        <EmptyState
          icon={TriangleAlert}
          title="This page could not be shown"
          message="The rest of the app is running, and new alerts still show and sound."
        >
          <Button variant="outline" label="Try again" onPress={onRetry} style={tw`px-8`} />
          <Text selectable variant="caption" style={tw`mt-4 text-center`}>
            If it happens again, tell your administrator: {cause}
          </Text>
        </EmptyState>
      </PageBody>
    </Page>
  );
}

interface Props {
  /** The page is tried again when these change, as when a link leads to it anew. */
  params: object | undefined;
  children: ReactNode;
}

/** An error in drawing would otherwise unmount the whole app, and with it the socket and the alarm. */
class PageBoundary extends Component<Props, { cause: string | null }> {
  override state = { cause: null as string | null };

  static getDerivedStateFromError(error: unknown): { cause: string } {
    return { cause: (error instanceof Error ? error.message : String(error)).slice(0, 200) };
  }

  override componentDidUpdate(before: Props, { cause }: { cause: string | null }): void {
    if (cause !== null && before.params !== this.props.params) this.retry();
  }

  private readonly retry = (): void => this.setState({ cause: null });

  override render(): ReactNode {
    const { cause } = this.state;
    return cause === null ? this.props.children : <BrokenPage cause={cause} onRetry={this.retry} />;
  }
}

/** A navigator's `screenLayout`. */
export function withPageBoundary({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactNode;
}): ReactElement {
  return <PageBoundary params={route.params}>{children}</PageBoundary>;
}

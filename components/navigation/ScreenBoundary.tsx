import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import { Page } from '../../Elements';

function Failed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Tonequilt">
      <Empty
        icon="alert-circle-outline"
        title="This screen couldn't open"
        text="Your dashboards are safe. Check your connection and try again."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </Empty>
    </Screen>
  );
}

/** Keeps a screen clear of a notch at its side. */
function Margins({ children }: PropsWithChildren) {
  const { left, right } = useSafeAreaInsets();
  return (
    <Page style={{ paddingLeft: left, paddingRight: right }}>{children}</Page>
  );
}

export const tabLayout = ({ children }: PropsWithChildren) => (
  <ErrorBoundary FallbackComponent={Failed}>{children}</ErrorBoundary>
);

export const stackLayout = (screen: PropsWithChildren) => (
  <Margins>{tabLayout(screen)}</Margins>
);

import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import { Fill, Page } from '../../Elements';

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

/** On the web a tab stays behind the one in front, where the keyboard must not reach it. */
const BEHIND = Platform.select<object>({ web: { visibility: 'hidden' } });

function Tab({ children }: PropsWithChildren) {
  return <Fill style={!useIsFocused() && BEHIND}>{children}</Fill>;
}

const guarded = ({ children }: PropsWithChildren) => (
  <ErrorBoundary FallbackComponent={Failed}>{children}</ErrorBoundary>
);

export const tabLayout = (screen: PropsWithChildren) => (
  <Tab>{guarded(screen)}</Tab>
);

export const stackLayout = (screen: PropsWithChildren) => (
  <Margins>{guarded(screen)}</Margins>
);

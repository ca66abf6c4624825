import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { Navigator } from './components/navigation/Navigator';
import { ServicesContext, usePicked } from './contexts/services';
import { Notices } from './controls/Notices';
import { Page } from './Elements';
import { palettes } from './Palette';
import type { Services } from './services';

// Screens say for themselves that they are offline, and offer the retry.
const AT_ONCE = { networkMode: 'always', retry: false } as const;

export function App({ services }: { services: Services }) {
  const { session, SoundHost } = services;
  const theme = usePicked(session.prefs, prefs => prefs.theme);
  const started = usePicked(session.account, account => account !== undefined);
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: AT_ONCE,
          mutations: { ...AT_ONCE, gcTime: 0 },
        },
      }),
  );
  useEffect(() => () => queries.clear(), [queries]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>
        <ThemeProvider theme={palettes[theme]}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar
              barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
            />
            <Page role="main">
              {started && <Navigator />}
              <Notices />
            </Page>
            {SoundHost && <SoundHost />}
          </SafeAreaProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

import { ThemeProvider } from '@batente/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MessageHost } from './components/modals/MessageHost';
import { Root } from './navigation/Root';
import { type AppRuntime, startApp } from './runtime/app-runtime';
import { AppContext } from './runtime/contexts';
import type { Services } from './services/services';

interface Props {
  services: Services;
  /** Drawn below the screens, inside the app's theme and runtime. */
  children?: ReactNode;
}

function StartedApp({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactNode {
  const appearance = useStore(runtime.preferences, (preferences) => preferences.appearance);
  const { EngineHost } = runtime.services;
  return (
    <View style={{ flex: 1 }}>
      <AppContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemeProvider appearance={appearance}>
            {EngineHost && <EngineHost />}
            <Root />
            {children}
            <MessageHost />
          </ThemeProvider>
        </I18nextProvider>
      </AppContext>
    </View>
  );
}

export function App({ services, children }: Props): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime>();
  useEffect(() => {
    const started = startApp(services);
    void started.then(setRuntime);
    return () => void started.then(({ stop }) => stop());
  }, [services]);
  return runtime && <StartedApp runtime={runtime}>{children}</StartedApp>;
}

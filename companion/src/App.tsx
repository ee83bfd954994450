import { announceLanguage, deviceLanguage } from '@batente/client';
import { type ErrorCode, LANGUAGES } from '@batente/domain';
import { Button, Notice, ThemeProvider } from '@batente/ui';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { PairedScreens } from './PairedScreens';
import { PairingScreen } from './PairingScreen';
import type { Services } from './services';
import { LanguageContext, texts } from './texts';
import { useStored } from './use-stored';

function Screens({ services }: { services: Services }): ReactNode {
  const token = useStored(services.secrets, 'token');
  const chosenLanguage = useStored(services.secrets, 'language');
  const [revokedFor, setRevokedFor] = useState<ErrorCode>();
  const language = LANGUAGES.find((each) => each === chosenLanguage.value) ?? deviceLanguage();
  useEffect(() => announceLanguage(language), [language]);
  if (token.value === undefined || chosenLanguage.value === undefined) return null;

  function unpair(reason: ErrorCode): void {
    setRevokedFor(reason);
    token.set(null);
  }
  const otherLanguage = language === 'pt' ? 'en' : 'pt';
  const languageSwitch = (
    <Button
      kind="text"
      icon="translate"
      onPress={() => chosenLanguage.set(otherLanguage)}
      style={{ alignSelf: 'center' }}
    >
      {texts[otherLanguage].languageName}
    </Button>
  );

  return (
    <LanguageContext value={language}>
      {token.value ? (
        <PairedScreens services={services} token={token.value} onRevoked={unpair}>
          {token.notKept && <Notice tone="warning">{texts[language].notKept}</Notice>}
          {languageSwitch}
        </PairedScreens>
      ) : (
        <PairingScreen services={services} revokedFor={revokedFor} onPaired={token.set}>
          {languageSwitch}
        </PairingScreen>
      )}
    </LanguageContext>
  );
}

// Calls go out whatever the device says about its network, because what it says can stick.
const calls = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function App({ services, children }: { services: Services; children?: ReactNode }): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: calls, mutations: calls } }));
  return (
    <QueryClientProvider client={queries}>
      <ThemeProvider>
        <Screens services={services} />
        {services.EngineHost && <services.EngineHost />}
        {children}
      </ThemeProvider>
    </QueryClientProvider>
  );
}

import { PromptSteps } from '@batente/camera';
import { Button } from '@batente/ui';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { CodeTile } from '../CodeTile';
import { useShape } from '../Frame';
import type { Services } from '../services';
import { LanguageContext, useTexts } from '../texts';
import { useRotatingCode } from '../use-rotating-code';
import { Message } from './Message';
import { useClockTexts } from './texts';
import type { VisitControls } from './use-visit';

interface Pairing {
  services: Services;
  token: string;
}

/** The site's code, for those who clock in on their own phone. */
function PhoneCode({ services, token }: Pairing): ReactNode {
  const { state } = useRotatingCode(services, token);
  return (
    <>
      <View style={{ height: useShape().large ? 360 : 220 }}>
        <CodeTile state={state} />
      </View>
      <Text variant="bodyLarge" style={{ textAlign: 'center' }}>
        {useTexts().howTo}
      </Text>
    </>
  );
}

/** What is said, and what can be done, in the middle of a visit. */
export function VisitPanel({ controls, ...pairing }: Pairing & { controls: VisitControls }): ReactNode {
  const words = useClockTexts();
  const language = use(LanguageContext);
  const { visit } = controls;
  const visitor = 'visitor' in visit ? visit.visitor : null;
  const leave = (
    <Button kind="text" onPress={controls.cancel}>
      {visitor && visit.stage !== 'repeat' ? words.cancel : words.close}
    </Button>
  );
  const skipFace = visitor?.badge && (
    <Button kind="outlined" onPress={() => controls.skipFace(visitor)}>
      {words.skipFace}
    </Button>
  );
  const tryAgain = visitor && (
    <Button
      kind={visit.stage === 'repeat' ? 'outlined' : 'filled'}
      onPress={() => controls.tryAgain(visitor)}
    >
      {visit.stage === 'repeat' ? words.recordAnother : words.tryAgain}
    </Button>
  );

  switch (visit.stage) {
    case 'waiting':
    case 'saved':
      return null;
    case 'showingCode':
      return (
        <>
          <PhoneCode {...pairing} />
          {leave}
        </>
      );
    case 'face':
      return (
        <>
          <PromptSteps progress={controls.progress} language={language} />
          {skipFace ?? <Text style={{ textAlign: 'center' }}>{words.cannotTurn}</Text>}
          {leave}
        </>
      );
    case 'repeat':
      return (
        <>
          <Message tone="info" icon="check-all" {...words.repeat} />
          {tryAgain}
          {leave}
        </>
      );
    case 'mismatch':
      return (
        <>
          <Message
            tone="error"
            icon="account-question-outline"
            title={words.mismatch}
            text={words.attemptsLeft(visit.attemptsLeft)}
          />
          {tryAgain}
          {leave}
        </>
      );
    case 'unfinished':
    case 'broken':
      return (
        <>
          <Message tone="warning" icon="face-recognition" {...words[visit.stage]} />
          {tryAgain}
          {skipFace}
          {leave}
        </>
      );
    case 'problem':
      return (
        <>
          <Message tone="error" icon="alert-circle-outline" {...words[visit.problem]} />
          {leave}
        </>
      );
  }
}

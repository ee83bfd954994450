import { ANSWER_SCALE, STATEMENTS, unansweredStatements } from '@batente/domain';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Fact } from '../../../components/lists/Fact';
import { useIsWide } from '../../../components/profiles/Columns';
import { StepPage, type StepProps } from '../StepPage';
import { type Focusable, Statements } from './Statements';

const PER_PAGE = 5;
const PAGES = STATEMENTS.length / PER_PAGE;

export function QuestionnaireStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const isWide = useIsWide();
  const { answers } = props.profile;
  const unanswered = unansweredStatements(answers);
  const [page, setPage] = useState(Math.floor((unanswered[0] ?? 0) / PER_PAGE));

  const scroll = useRef<ScrollView>(null);
  const statements = useRef<Focusable>(null);
  useEffect(() => {
    statements.current?.focus();
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  function move(by: -1 | 1): void {
    if (page + by >= 0 && page + by < PAGES) setPage(page + by);
    else props.onMove(by);
  }
  return (
    <StepPage
      {...props}
      ref={scroll}
      onMove={move}
      intro={
        page === 0 ? t('questionnaire.intro') : t('questionnaire.page', { number: page + 1, total: PAGES })
      }
    >
      {page === 0 && !isWide && (
        <Fact icon="gesture-tap">
          {ANSWER_SCALE.map((value) => `${value}\u00a0${t(`questionnaire.point${value}`)}`).join(' · ')}
        </Fact>
      )}
      {page === 0 && isWide && <Fact icon="keyboard-outline">{t('questionnaire.keyboard')}</Fact>}
      <Statements
        ref={statements}
        places={Array.from({ length: PER_PAGE }, (_, index) => page * PER_PAGE + index)}
        answers={answers}
      />
    </StepPage>
  );
}

import { ANSWER_SCALE, type Answers, STATEMENTS } from '@batente/domain';
import { useTheme } from '@batente/ui';
import { type KeyboardEvent, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Checkable } from '../../../components/forms/Checkable';
import { Card } from '../../../components/layouts/Card';
import { useIsWide } from '../../../components/profiles/Columns';
import { useProfileDraft } from '../../../hooks/profiles';
import { useLanguage } from '../../../i18n/formats';

export interface Focusable {
  focus(): void;
}

interface ScaleProps {
  label: string;
  answer: number | null;
  onAnswer(answer: number): void;
  onTyped(): void;
  ref: Ref<Focusable>;
}

const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Where the points have no room for their words: both ends, and once there is an answer, its words below it. */
function Caption({ answer }: { answer: number | null }): ReactNode {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const named = answer ? [answer] : [1, 5];
  return (
    <View aria-hidden style={styles.scale}>
      {ANSWER_SCALE.map((value) =>
        named.includes(value) ? (
          <Text
            key={value}
            variant="labelMedium"
            style={{ color: answer ? colors.primary : colors.onSurfaceVariant, flexShrink: 1 }}
          >
            {t(`questionnaire.point${value}`)}
          </Text>
        ) : (
          <View key={value} style={{ flex: 1 }} />
        ),
      )}
    </View>
  );
}

/** One stop for the Tab key. The arrows move along it, and a digit answers. */
function Scale({ label, answer, onAnswer, onTyped, ref }: ScaleProps): ReactNode {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const points = useRef<Record<number, View | null>>({});
  const tabStop = answer ?? 1;
  const isWide = useIsWide();
  const inkOf = (value: number): string => (value === answer ? colors.onPrimary : colors.onSurfaceVariant);
  useImperativeHandle(ref, () => ({ focus: () => points.current[tabStop]?.focus() }));

  const keys = {
    onKeyDownCapture(event: KeyboardEvent): void {
      const arrow = ARROWS[event.key];
      const value = ANSWER_SCALE.find((each) => each === (arrow ? tabStop + arrow : Number(event.key)));
      if (!value || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      onAnswer(value);
      points.current[value]?.focus();
      if (!arrow) onTyped();
    },
  };

  return (
    <View style={{ gap: 6 }}>
      <View role="radiogroup" aria-label={label} style={styles.scale} {...keys}>
        {ANSWER_SCALE.map((value) => (
          <Checkable
            key={value}
            ref={(view) => void (points.current[value] = view)}
            role="radio"
            label={`${value}, ${t(`questionnaire.point${value}`)}`}
            checked={value === answer}
            tabIndex={value === tabStop ? 0 : -1}
            onPress={() => onAnswer(value)}
            style={[
              styles.point,
              value === answer
                ? { backgroundColor: colors.primary, borderColor: colors.primary }
                : { borderColor: colors.outline },
            ]}
          >
            <Text variant="titleMedium" style={{ color: inkOf(value) }}>
              {value}
            </Text>
            {isWide && (
              <Text variant="labelMedium" style={{ color: inkOf(value), textAlign: 'center' }}>
                {t(`questionnaire.point${value}`)}
              </Text>
            )}
          </Checkable>
        ))}
      </View>
      {!isWide && <Caption answer={answer} />}
    </View>
  );
}

/** The statements at some places of the questionnaire. Typing a digit answers one and moves on to the next. */
export function Statements({
  places,
  answers,
  ref,
}: {
  places: number[];
  answers: Answers;
  ref?: Ref<Focusable>;
}): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const draft = useProfileDraft();
  const scales = useRef<(Focusable | null)[]>([]);
  useImperativeHandle(ref, () => ({ focus: () => scales.current[0]?.focus() }));

  return places.map((place, index) => {
    const wording = STATEMENTS[place]?.[language] ?? '';
    return (
      <Card key={place} style={{ paddingBottom: 12 }}>
        <Text variant="titleMedium">
          <Text variant="titleMedium" style={{ color: colors.primary }}>{`${place + 1}. `}</Text>
          {wording}
        </Text>
        <Scale
          ref={(scale) => void (scales.current[index] = scale)}
          label={wording}
          answer={answers[place] ?? null}
          onAnswer={(value) => draft.change({ list: 'answers', key: place, value })}
          onTyped={() => scales.current[index + 1]?.focus()}
        />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 8 },
  point: {
    flex: 1,
    minHeight: 48,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 10,
  },
});

import { FieldNote, Icon, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../layouts/Row';
import { Quiet } from '../Quiet';
import { Checkable } from './Checkable';
import type { ControlProps, Option } from './control-props';

export interface ChipsProps<Choice extends string, Value> extends ControlProps<Value> {
  options: Option<Choice>[];
  /** For a filter, whose label only screen readers need. */
  hideLabel?: boolean;
}

function ChipGroup<Choice extends string>({
  role,
  label,
  hideLabel,
  options,
  value,
  onPress,
  error,
  hint,
  style,
}: Omit<ChipsProps<Choice, (Choice | undefined)[]>, 'onChange'> & {
  role: 'radio' | 'checkbox';
  onPress(choice: Choice): void;
}): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={[styles.group, style]}>
      {!hideLabel && <Quiet>{label}</Quiet>}
      <Row>
        {options.map((option) => {
          const checked = value.includes(option.value);
          const look = checked
            ? { backgroundColor: tones.info.fill, borderColor: tones.info.fill }
            : { borderColor: colors.outline };
          return (
            <Checkable
              key={option.value}
              role={role}
              label={option.label}
              checked={checked}
              onPress={() => onPress(option.value)}
              style={[styles.chip, look]}
            >
              {checked && <Icon name="check" size={18} color={tones.info.ink} />}
              <Text
                variant="labelLarge"
                style={{ color: checked ? tones.info.ink : colors.onSurfaceVariant, flexShrink: 1 }}
              >
                {option.label}
              </Text>
            </Checkable>
          );
        })}
      </Row>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** One of a few choices. */
export function ChoiceChips<Choice extends string>({
  value,
  onChange,
  ...group
}: ChipsProps<Choice, Choice>): ReactNode {
  return <ChipGroup role="radio" value={[value]} onPress={onChange} {...group} />;
}

/** Any number of choices. */
export function CheckChips<Choice extends string>({
  value,
  onChange,
  ...group
}: ChipsProps<Choice, Choice[]>): ReactNode {
  const toggle = (choice: Choice): void =>
    onChange(value.includes(choice) ? value.filter((each) => each !== choice) : [...value, choice]);
  return <ChipGroup role="checkbox" value={value} onPress={toggle} {...group} />;
}

const styles = StyleSheet.create({
  group: { gap: 4, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.target,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 10,
  },
});

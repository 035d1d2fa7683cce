// Pass, Fail and N/A, large enough for a gloved thumb.
import { ANSWERS, type Answer } from '@campus-safety/domain';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { stylesOf } from '@/theme/styles-of';
import { colors, radii, sizes, spacing, tones } from '@/theme/tokens';
import { ANSWER_LABELS } from './run-labels';

interface Props {
  value: Answer | null;
  onAnswer: (answer: Answer) => void;
  /** Receives the first button, for focus. */
  ref?: Ref<View>;
}

export function AnswerButtons({ value, onAnswer, ref }: Props): ReactElement {
  return (
    <Row>
      {ANSWERS.map((answer, index) => (
        <AnswerButton
          key={answer}
          ref={index === 0 ? ref : undefined}
          answer={answer}
          isChosen={answer === value}
          onAnswer={onAnswer}
        />
      ))}
    </Row>
  );
}

interface ButtonProps extends Omit<Props, 'value'> {
  answer: Answer;
  isChosen: boolean;
}

const AnswerButton = memo(function AnswerButton({
  answer,
  isChosen,
  onAnswer,
  ref,
}: ButtonProps): ReactElement {
  const { label, icon, tone } = ANSWER_LABELS[answer];
  return (
    <Touchable
      ref={ref}
      aria-label={label}
      // Browsers read the first, and phones the second.
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onAnswer(answer)}
      style={[styles.button, isChosen && chosen[tone]]}
    >
      <Icon
        name={isChosen ? icon : `${icon}-outline`}
        color={isChosen ? colors.onPrimary : tones[tone].solid}
      />
      <Text variant="button" color={isChosen ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
});

const chosen = stylesOf(tones, ({ solid }) => ({ backgroundColor: solid, borderColor: solid }));

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.field,
    minWidth: 76,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
});

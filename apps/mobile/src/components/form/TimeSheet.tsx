// A clock in a sheet, whose hour and minute can also be typed.
import type { ClockTime } from '@campus-safety/domain';
import { lazy, Suspense, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

const TimePicker = lazy(async () => ({ default: (await import('./paper-dates')).TimePicker }));

interface Props {
  title: string;
  value: ClockTime;
  onPick: (time: ClockTime) => void;
  onClose: () => void;
}

export function TimeSheet({ title, value, onPick, onClose }: Props): ReactElement {
  const [time, setTime] = useState(value);
  const [hand, setHand] = useState<keyof ClockTime>('hours');
  const [isTyping, setTyping] = useState(false);

  const change = useCallback(
    ({ hours, minutes, focused }: ClockTime & { focused?: keyof ClockTime }) => {
      // The clock reports midnight as 24, which would move the date on.
      setTime({ hours: hours % 24, minutes });
      if (focused) setHand(focused);
    },
    []
  );
  const pick = (): void => {
    onPick(time);
    onClose();
  };

  const footer = (
    <Row gap="md">
      <Button
        label={isTyping ? 'Use the clock' : 'Type it'}
        variant="neutral"
        grow
        onPress={() => setTyping(!isTyping)}
      />
      <Button label="Set time" grow onPress={pick} />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Suspense fallback={<LoadingBlocks count={1} height={360} />}>
        <View style={styles.clock}>
          <TimePicker
            {...time}
            locale="en"
            inputType={isTyping ? 'keyboard' : 'picker'}
            focused={hand}
            onFocusInput={setHand}
            onChange={change}
          />
        </View>
      </Suspense>
    </Sheet>
  );
}

const styles = StyleSheet.create({ clock: { alignItems: 'center' } });

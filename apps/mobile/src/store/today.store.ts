// The campus's date, which turns over at its midnight by itself.
import { dateIn, plusDays, startOfDay } from '@campus-safety/domain';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Timers stand still while a device sleeps, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = 60_000;

export const useTodayStore = create<{ today: string }>(() => ({ today: '' }));

/** Returns the function that stops it. */
export function followCampusDate(timeZone: string): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function update(): void {
    const today = dateIn(Date.now(), timeZone);
    useTodayStore.setState({ today });
    const untilMidnight = Date.parse(startOfDay(plusDays(today, 1), timeZone)) - Date.now();
    clearTimeout(timer);
    timer = setTimeout(update, Math.min(untilMidnight, LONGEST_WAIT_MS));
  }
  update();
  const foreground = AppState.addEventListener('change', update);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

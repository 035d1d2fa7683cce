// Draws screens for a signed-in user, over records that the domain's rules write in memory.
import type { Session, User } from '@campus-safety/domain';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SessionContext } from '@/hooks/useSession';
import { campusOn } from '@/lib/schedule/__tests__/campus';
import type { Edit } from '@/services/sync/enqueue';
import * as workspaceService from '@/services/workspace.service';
import { useRecordsStore } from '@/store/records.store';
import { useTodayStore } from '@/store/today.store';

export const TODAY = '2027-01-06';

export const newCampus = () => campusOn(TODAY);

/** `routes` names each screen by its path. The first to show is `index`. */
export function renderApp(
  routes: Record<string, ComponentType>,
  campus: ReturnType<typeof newCampus>,
  user: User
): void {
  const publish = (): void =>
    useRecordsStore.setState({ tables: campus.tables(), isLoading: false });
  const save = async (edits: Edit[]): Promise<void> => {
    campus.save(edits, user);
    publish();
  };
  jest.spyOn(workspaceService, 'workspace').mockReturnValue({ engine: { save } } as never);
  publish();
  useTodayStore.setState({ today: TODAY });
  const institution = { name: 'Sample University', time_zone: 'UTC' };
  const Layout = (): ReactElement => (
    <AppProviders>
      <SessionContext value={{ user, institution } as Session}>
        <ScreenStack />
      </SessionContext>
    </AppProviders>
  );
  renderRouter({ _layout: Layout, ...routes });
}

/** Presses after a pause, since a screen that has just changed ignores a double tap's second half. */
export async function press(role: string, name: string | RegExp, index = 0): Promise<void> {
  await act(async () => jest.advanceTimersByTime(500));
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name })[index]!));
}

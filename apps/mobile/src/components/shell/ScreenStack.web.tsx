// A stack of screens that draw their own headers. The router's own would measure itself and prepare
// a header for each, and would take a covered screen's size away.
import { Navigator } from 'expo-router';
import type { ReactElement } from 'react';

export function ScreenStack(): ReactElement {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
}

function Screens(): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, position) => (
        <div key={key} className="stacked" aria-hidden={position !== state.index || undefined}>
          {descriptors[key]?.render()}
        </div>
      ))}
    </NavigationContent>
  );
}

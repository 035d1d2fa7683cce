// An address that leads nowhere leads Home.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function NotFound(): ReactElement {
  return <Redirect href="/" />;
}

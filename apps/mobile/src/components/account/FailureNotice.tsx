// Why the server refused a form, or that it could not be reached.
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { NoReply } from '@/services/api-client';

export function FailureNotice({ failure }: { failure: Error | null }): ReactElement | null {
  if (!failure) return null;
  const icon = failure instanceof NoReply ? 'cloud-offline' : undefined;
  return <Notice tone="red" icon={icon} message={failure.message} />;
}

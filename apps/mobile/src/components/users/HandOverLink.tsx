// A single-use link that the administrator copies and gives to its person.
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { TextBox } from '@/components/form/TextBox';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useSave';
import { showToast } from '@/store/feedback.store';

interface Props {
  label: string;
  url: string;
  personName: string;
}

export function HandOverLink({ label, url, personName }: Props): ReactElement {
  const [copy] = useAction(async () => {
    if (await setStringAsync(url)) showToast('Link copied');
    else showToast('The link could not be copied. Select it and copy it yourself.', 'error');
  });
  return (
    <>
      <TextBox
        kind="multiline"
        label={label}
        hint={`Give it to ${personName} alone: whoever opens it can set the password. It works once.`}
        value={url}
        editable={false}
        onChangeText={() => undefined}
      />
      <Button label="Copy link" icon="copy" variant="secondary" onPress={() => copy()} />
    </>
  );
}

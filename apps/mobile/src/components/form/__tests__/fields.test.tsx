// The form fields, bound to a real form and schema.
import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppProviders } from '@/components/shell/AppProviders';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '../ChoiceField';
import { DateField } from '../DateField';
import { PickerField } from '../PickerField';
import { TextField } from '../TextField';
import { readTypedDate } from '../typed-date';

const rooms = Array.from({ length: 2400 }, (_, n) => ({
  value: `room-${n}`,
  label: `Room ${n}`,
  description: n % 2 ? 'Science Hall' : 'Library',
}));
const hazards = [
  { value: 'toxic', label: 'Toxic' },
  { value: 'flammable', label: 'Flammable' },
];
const schema = z.object({
  title: z.string().min(1, 'Enter a title.'),
  room: z.string().nullable(),
  hazards: z.array(z.string()),
  due: z.string().nullable(),
});

function SampleForm({ onSave }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '', room: null, hazards: [], due: null },
  });
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <PickerField control={control} name="room" label="Room" options={rooms} optional />
      <ChoiceField control={control} name="hazards" label="Hazards" options={hazards} multiple />
      <DateField control={control} name="due" label="Due date" min="2027-01-01" />
      <Button label="Save" onPress={handleSubmit(values => onSave(values))} />
    </>
  );
}

function renderForm() {
  const onSave = jest.fn();
  render(<SampleForm onSave={onSave} />, { wrapper: AppProviders });
  return onSave;
}
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('a refused form shows the error at its field and keeps what was chosen', async () => {
  const onSave = renderForm();
  press('checkbox', 'Flammable');
  press('button', 'Room');
  fireEvent.changeText(screen.getByLabelText('Search'), ' 2041, SCIENCE ');
  fireEvent.press(await screen.findByRole('radio', { name: /Room 2041/ }));
  press('button', 'Save');
  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Fume hoods');
  press('button', 'Save');
  await waitFor(() =>
    expect(onSave).toHaveBeenCalledWith({
      title: 'Fume hoods',
      room: 'room-2041',
      hazards: ['flammable'],
      due: null,
    })
  );
});

test('a typed date is taken only within its limits', async () => {
  renderForm();
  const type = text => {
    fireEvent.changeText(screen.getByLabelText('Type a date'), text);
    fireEvent(screen.getByLabelText('Type a date'), 'submitEditing');
  };
  press('button', 'Due date');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull(), { timeout: 30_000 });
  type('2026-12-31');
  expect(screen.getByText('Enter 2027-01-01 or a later date.')).toBeOnTheScreen();
  type('2028/2/29');
  expect(
    await screen.findByRole('button', { name: 'Due date, Tue, Feb 29, 2028' })
  ).toBeOnTheScreen();
});

test.each([
  [' 2027-1-6 ', '2027-01-06'],
  ['20270106', '2027-01-06'],
  ['2027.01.06', '2027-01-06'],
  ['2027-02-29', null],
  ['01/06/2027', null],
  ['2027111', null],
])('the typed date %p reads as %p', (typed, date) => {
  expect(readTypedDate(typed)).toBe(date);
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { DateField } from '@/components/fields/DateField';
import { MultiSelectField } from '@/components/fields/MultiSelectField';
import { PickerField } from '@/components/fields/PickerField';
import { TimeField } from '@/components/fields/TimeField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { createRequiredTextSchema } from '@/lib/validation/fields';
import { renderWithUi } from '@/test/support/renderWithUi';

const STUDENT_OPTIONS = range(300).map((index) => ({ value: index, label: `Student ${index}` }));
const nameSchema = v.object({ name: createRequiredTextSchema(4) });

function NameForm() {
  const { control, handleSubmit } = useSchemaForm(nameSchema, { name: '' });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pickNativeDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    pressButton('Done');
  }
}

test('text over the limit shows an error and is not truncated', async () => {
  renderWithUi(<NameForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mina Kang');
  pressButton('Save');
  expect(await screen.findByText('Shorten this to 4 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mina Kang');
});

test('a date field stores the local calendar day', () => {
  const onChange = jest.fn();
  renderWithUi(<DateField label="Date" value={null} onChange={onChange} />);
  pressButton('Date');
  pickNativeDate(new Date(2026, 9, 13, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-10-13');
});

test('a time field stores the local wall-clock time', () => {
  const onChange = jest.fn();
  renderWithUi(<TimeField label="Start" value="09:00" onChange={onChange} />);
  pressButton('Start: 9:00 AM');
  pickNativeDate(new Date(2026, 9, 13, 13, 5));
  expect(onChange).toHaveBeenCalledWith('13:05');
});

test('a picker field returns a numeric option as a number', () => {
  const onChange = jest.fn();
  renderWithUi(
    <PickerField
      label="Grade"
      options={[{ value: 0, label: 'Kindergarten' }]}
      value={null}
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') pressButton('Grade');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '0');
  expect(onChange).toHaveBeenCalledWith(0);
});

test('a multi-select field adds a search result to the selection', () => {
  const onChange = jest.fn();
  renderWithUi(
    <MultiSelectField label="Students" options={STUDENT_OPTIONS} value={[1]} onChange={onChange} />,
  );
  pressButton('Students: Student 1');
  fireEvent.changeText(screen.getByLabelText('Search'), ' STUDENT 287');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Student 287' }));
  expect(onChange).toHaveBeenCalledWith([1, 287]);
});

test('a multi-select field at maxCount disables only unselected options', () => {
  renderWithUi(
    <MultiSelectField
      label="Students"
      options={STUDENT_OPTIONS}
      value={[1]}
      maxCount={1}
      onChange={jest.fn()}
    />,
  );
  pressButton('Students: Student 1');
  expect(screen.getByRole('checkbox', { name: 'Student 2' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Student 1' })).toBeEnabled();
});

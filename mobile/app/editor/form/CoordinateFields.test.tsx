import { render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { CoordinateFields } from './CoordinateFields';
import type { LatLngText } from './formValues';

function PositionForm() {
  const form = useForm({ defaultValues: { lat: '', lng: '' } });
  return (
    <FormProvider {...form}>
      <CoordinateFields<LatLngText> latName="lat" lngName="lng" />
    </FormProvider>
  );
}

test.each(['Latitude', 'Longitude'])('%s has a keypad with a minus sign', (label) => {
  render(<PositionForm />);

  expect(screen.getByLabelText(label)).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  );
});

import { CENTRAL_LONDON, getBoundsOfPoints } from '@bramble/core';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { NeighbourhoodFormValues } from './neighbourhoodForm';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { FormTextField } from '../../../components/FormTextField';
import { translate } from '../../../lib/i18n';
import { ZOOM_LEVELS } from '../../../lib/mapZoom';
import type { MapCamera, MapViewport } from '../../../lib/services';
import { CoordinateFields } from '../form/CoordinateFields';
import { FormSection } from '../form/FormSection';
import { formatMapLatLng, parseLondonPosition } from '../form/formValues';
import { USER_EDIT } from '../form/inputOptions';
import { MapPicker } from '../form/MapPicker';

interface CornerFieldProps {
  name: 'boundsNE' | 'boundsSW';
}

function CornerField({ name }: CornerFieldProps): ReactNode {
  const { errors } = useFormState<NeighbourhoodFormValues>();
  const label = translate(`editor.neighbourhoods.${name}`);
  return (
    <FormField label={label} errorMessage={errors[name]?.message}>
      <Card style={styles.corner}>
        <CoordinateFields<NeighbourhoodFormValues>
          latName={`${name}.lat`}
          lngName={`${name}.lng`}
          groupLabel={label}
        />
      </Card>
    </FormField>
  );
}

function getInitialCamera({ boundsNE, boundsSW }: NeighbourhoodFormValues): MapCamera {
  const northEast = parseLondonPosition(boundsNE);
  const southWest = parseLondonPosition(boundsSW);
  const bounds = northEast && southWest && getBoundsOfPoints([northEast, southWest]);
  return bounds ? { bounds } : { centre: CENTRAL_LONDON, zoomLevel: ZOOM_LEVELS.centralLondon };
}

export function NeighbourhoodControls(): ReactNode {
  const { control, getValues, setValue, trigger } = useFormContext<NeighbourhoodFormValues>();
  const { isSubmitted } = useFormState({ control });
  const corners = useWatch({ control, name: ['boundsNE', 'boundsSW'] });

  // An edit revalidates only its own field, but the error of boundsNE depends on all four.
  useEffect(() => {
    if (isSubmitted) {
      void trigger('boundsNE');
    }
  }, [corners, isSubmitted, trigger]);

  function setBounds({ boundsNE, boundsSW }: MapViewport): void {
    setValue('boundsSW', formatMapLatLng(boundsSW), USER_EDIT);
    setValue('boundsNE', formatMapLatLng(boundsNE), USER_EDIT);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={translate('editor.form.name')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormSection title={translate('editor.neighbourhoods.bounds')}>
        <MapPicker
          title={translate('editor.neighbourhoods.map.open')}
          hint={translate('editor.neighbourhoods.map.hint')}
          confirmLabel={translate('editor.neighbourhoods.map.confirm')}
          getInitialCamera={() => getInitialCamera(getValues())}
          onConfirm={setBounds}
        />
        <CornerField name="boundsNE" />
        <CornerField name="boundsSW" />
      </FormSection>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { padding: 14 },
});

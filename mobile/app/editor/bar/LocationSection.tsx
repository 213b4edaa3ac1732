import { CENTRAL_LONDON, findOutcode } from '@bramble/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { BarFormValues } from './barForm';
import { NeighbourhoodField } from './NeighbourhoodField';
import { PositionMarker } from './PositionMarker';
import { FormTextField } from '../../../components/FormTextField';
import type { CatalogLists } from '../../../lib/api/catalog';
import { translate } from '../../../lib/i18n';
import { ZOOM_LEVELS } from '../../../lib/mapZoom';
import type { MapCamera, MapViewport } from '../../../lib/services';
import { CoordinateFields } from '../form/CoordinateFields';
import { FormSection } from '../form/FormSection';
import { formatMapLatLng, parseLondonPosition } from '../form/formValues';
import { getNextKeyProps, USER_EDIT } from '../form/inputOptions';
import { MapPicker } from '../form/MapPicker';

interface LocationSectionProps {
  catalog: CatalogLists;
}

function getInitialCamera(values: BarFormValues): MapCamera {
  const position = parseLondonPosition(values);
  if (position !== null) {
    return { centre: position, zoomLevel: ZOOM_LEVELS.building };
  }
  return { centre: findOutcode(values.postcode) ?? CENTRAL_LONDON, zoomLevel: ZOOM_LEVELS.street };
}

export function LocationSection({ catalog }: LocationSectionProps): ReactNode {
  const { control, getValues, setFocus, setValue } = useFormContext<BarFormValues>();

  function setPosition({ centre }: MapViewport): void {
    const { lat, lng } = formatMapLatLng(centre);
    setValue('lat', lat, USER_EDIT);
    setValue('lng', lng, USER_EDIT);
  }

  return (
    <FormSection title={translate('editor.bars.location')}>
      <FormTextField
        control={control}
        name="addressText"
        label={translate('editor.bars.address')}
        autoCapitalize="words"
        autoComplete="off"
        {...getNextKeyProps(() => setFocus('postcode'))}
      />
      <FormTextField
        control={control}
        name="postcode"
        label={translate('editor.bars.postcode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <MapPicker
        title={translate('editor.bars.map.open')}
        hint={translate('editor.bars.map.hint')}
        confirmLabel={translate('editor.bars.map.confirm')}
        getInitialCamera={() => getInitialCamera(getValues())}
        centreMarker={<PositionMarker />}
        onConfirm={setPosition}
      />
      <CoordinateFields<BarFormValues> latName="lat" lngName="lng" />
      <NeighbourhoodField catalog={catalog} />
    </FormSection>
  );
}

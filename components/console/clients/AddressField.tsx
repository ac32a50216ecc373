import { LIMITS } from '@crewdocket/domain/limits';
import { isOtherSite } from '@crewdocket/domain/rules/coordinates';
import { useRef, useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';

interface AddressFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  coordinatesName: FieldPathByValue<Values, string>;
}

interface Removal {
  coordinates: string;
  oldAddress: string;
  /** The removal is forgotten once anything else, such as choosing a client, sets the address. */
  typedAddress: string;
}

/** Typing another address removes the coordinates of the old one, and offers to keep them. */
export function AddressField<Values extends FieldValues, Output>({
  control,
  name,
  coordinatesName,
}: AddressFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const coordinatesField = useController({ control, name: coordinatesName }).field;
  const [lastRemoval, setLastRemoval] = useState<Removal>();
  const keptCoordinatesRef = useRef('');

  const { ref, onChange, onBlur } = field;
  const address: string = field.value ?? '';
  const coordinates: string = coordinatesField.value;
  const removal =
    coordinates === '' && lastRemoval?.typedAddress === address ? lastRemoval : undefined;

  function changeAddress(typedAddress: string): void {
    onChange(typedAddress);
    const site = removal ?? { coordinates, oldAddress: address };
    if (site.oldAddress === '') {
      // Coordinates that were entered first belong to the address that is now being typed.
      keptCoordinatesRef.current = coordinates;
    } else if (site.coordinates !== '' && site.coordinates !== keptCoordinatesRef.current) {
      const hasMoved = isOtherSite(site.oldAddress, typedAddress);
      coordinatesField.onChange(hasMoved ? '' : site.coordinates);
      setLastRemoval(hasMoved ? { ...site, typedAddress } : undefined);
    }
  }

  function keepCoordinates(keptCoordinates: string): void {
    keptCoordinatesRef.current = keptCoordinates;
    coordinatesField.onChange(keptCoordinates);
    setLastRemoval(undefined);
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Address"
        icon="map-pin"
        autoComplete="off"
        maxLength={LIMITS.shortTextLength}
        value={address}
        error={fieldState.error?.message}
        onChangeText={changeAddress}
        onBlur={onBlur}
      />
      {removal && (
        <Banner
          tone="info"
          icon="navigation"
          action={{ label: 'Keep them', onPress: () => keepCoordinates(removal.coordinates) }}
        >
          The coordinates of the old address were removed, so Navigate uses the new one.
        </Banner>
      )}
    </>
  );
}

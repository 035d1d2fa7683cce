// Buildings and their rooms.
import * as z from 'zod';

import { buildingId, optional, optionalText, requiredText, type Stamped } from './fields';
import { typedNumber } from './typed-number';

function degrees(name: string, bound: number) {
  const message = `Enter a ${name} from -${bound} to ${bound}.`;
  return optional(typedNumber(z.number(message).min(-bound, message).max(bound, message)));
}

export const buildingFields = z
  .object({
    name: requiredText('Enter the building’s name.'),
    code: requiredText('Enter a short code, such as SCI.', 20),
    lat: degrees('latitude', 90),
    lng: degrees('longitude', 180),
  })
  .refine(({ lat, lng }) => lat === null || lng !== null, {
    path: ['lng'],
    error: 'Enter the longitude too, or clear the latitude.',
  })
  .refine(({ lat, lng }) => lng === null || lat !== null, {
    path: ['lat'],
    error: 'Enter the latitude too, or clear the longitude.',
  });

export interface Building extends Stamped, z.output<typeof buildingFields> {}

export const roomFields = z.object({
  building_id: buildingId,
  name: requiredText('Enter the room’s name or number.'),
  floor: optionalText(40),
});

export interface Room extends Stamped, z.output<typeof roomFields> {}

export interface Place {
  building_id: string | null;
  room_id: string | null;
}

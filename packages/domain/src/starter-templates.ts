// Checklists to start from, worded so that Pass means safe. They are no proof of compliance.
// Left out of the index, so that only the screens that offer them load them.
import type { Repeat } from './schemas/tasks';

export interface StarterTemplate {
  name: string;
  /** How often campuses usually run it. */
  repeat: Exclude<Repeat, 'none'>;
  items: readonly string[];
}

export const STARTER_TEMPLATES: readonly StarterTemplate[] = [
  {
    name: 'Eyewash and shower',
    repeat: 'weekly',
    items: [
      'The path to the unit is clear',
      'The sign is visible and the area is well lit',
      'Water starts within one second and stays on hands-free',
      'The streams are even',
      'The water runs clear',
      'The water is tepid',
      'Dust covers are in place',
      'The bowl and nozzles are clean',
      'Pipes and valves are free of leaks',
    ],
  },
  {
    name: 'Fire extinguisher',
    repeat: 'monthly',
    items: [
      'It is in its assigned place',
      'It is easy to see and to reach',
      'The gauge reads in the operating range',
      'It feels full when lifted',
      'The pin and tamper seal are intact',
      'The instructions are legible and face outward',
      'The body is undamaged and the nozzle is clear',
      'The service tag is dated within the last year',
    ],
  },
  {
    name: 'AED',
    repeat: 'monthly',
    items: [
      'The status light shows ready',
      'The battery is within its date',
      'The pads are connected and within their date',
      'The unit and its case are undamaged',
      'The cabinet alarm sounds when the door opens',
      'Instructions for use are posted',
    ],
  },
  {
    name: 'Hazardous waste area',
    repeat: 'weekly',
    items: [
      'Containers are in sound condition',
      'Containers are closed',
      'Each container is labelled as hazardous waste, with its hazards',
      'Each container shows its accumulation start date',
      'All waste is within its storage time limit',
      'Incompatible wastes are kept apart',
      'The area is free of leaks and spills',
    ],
  },
  {
    name: 'Laboratory',
    repeat: 'yearly',
    items: [
      'Chemical labels are readable',
      'Incompatible chemicals are stored apart',
      'Peroxide formers are within their date',
      'Gas cylinders are secured',
      'Fume hoods are uncluttered and were tested within the last year',
      'Exits and safety equipment are unobstructed',
      'Storage is at least 18 inches below the sprinklers',
      'Electrical cords are in sound condition',
      'Sharps are in a sharps container',
      'The lab is free of food and drink',
      'Safety data sheets are at hand',
      'Emergency contacts are posted',
    ],
  },
];

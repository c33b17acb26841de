import { unique } from '../collections';
import { bakery } from './businessTypes/bakery';
import { cafe } from './businessTypes/cafe';
import { clinic } from './businessTypes/clinic';
import { clothesShop } from './businessTypes/clothesShop';
import { dietitian } from './businessTypes/dietitian';
import { fitnessCoach } from './businessTypes/fitnessCoach';
import { grocery } from './businessTypes/grocery';
import { gym } from './businessTypes/gym';
import { hotel } from './businessTypes/hotel';
import { office } from './businessTypes/office';
import { pharmacy } from './businessTypes/pharmacy';
import { restaurant } from './businessTypes/restaurant';
import { salon } from './businessTypes/salon';
import type { BusinessType } from './businessTypes/types';
import { warehouse } from './businessTypes/warehouse';
import { yearEnd } from './businessTypes/yearEnd';

/** The ready-made checklists of Get Inspired, in the order they are shown. */
export const businessTypes: BusinessType[] = [
  cafe,
  restaurant,
  bakery,
  grocery,
  clothesShop,
  pharmacy,
  salon,
  hotel,
  gym,
  clinic,
  office,
  warehouse,
  fitnessCoach,
  dietitian,
  yearEnd,
];

/** The same, in the order that a coach sees them. */
export const businessTypesForClients = unique([fitnessCoach, dietitian, ...businessTypes]);

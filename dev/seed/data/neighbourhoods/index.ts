import type { SeedNeighbourhood } from '../types';
import { BETHNAL_GREEN } from './bethnalGreen';
import { BRIXTON } from './brixton';
import { CAMDEN } from './camden';
import { CHELSEA } from './chelsea';
import { CITY } from './city';
import { CLERKENWELL } from './clerkenwell';
import { COVENT_GARDEN } from './coventGarden';
import { DALSTON } from './dalston';
import { FITZROVIA } from './fitzrovia';
import { ISLINGTON } from './islington';
import { MARYLEBONE } from './marylebone';
import { MAYFAIR } from './mayfair';
import { NOTTING_HILL } from './nottingHill';
import { PECKHAM } from './peckham';
import { SHOREDITCH } from './shoreditch';
import { SOHO } from './soho';

export const SEED_NEIGHBOURHOODS: SeedNeighbourhood[] = [
  BETHNAL_GREEN,
  BRIXTON,
  CAMDEN,
  CHELSEA,
  CITY,
  CLERKENWELL,
  COVENT_GARDEN,
  DALSTON,
  FITZROVIA,
  ISLINGTON,
  MARYLEBONE,
  MAYFAIR,
  NOTTING_HILL,
  PECKHAM,
  SHOREDITCH,
  SOHO,
];

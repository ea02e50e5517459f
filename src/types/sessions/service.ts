import * as z from 'zod/mini';

export const serviceTypes = [
  'newborn_bath',
  'postpartum_care',
  'duct_clearing',
  'baby_hydro_swim',
  'hospital_patient',
  'elderly_care',
  'cancer_care',
] as const;
export const ServiceType = z.enum(serviceTypes);
export type ServiceType = z.infer<typeof ServiceType>;

export const kits = ['bathing', 'postpartum', 'duct_clearing'] as const;
export const Kit = z.enum(kits);
export type Kit = z.infer<typeof Kit>;

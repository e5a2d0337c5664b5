import type { Option } from '@/design-system';
import type { LifeStage, Sex } from '@/domain/targets/profile';

export const SEX_OPTIONS: readonly Option<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

export const LIFE_STAGE_OPTIONS: readonly Option<LifeStage>[] = [
  { value: 'standard', label: 'Neither' },
  { value: 'pregnancy', label: 'Pregnant' },
  { value: 'lactation', label: 'Breastfeeding' },
];

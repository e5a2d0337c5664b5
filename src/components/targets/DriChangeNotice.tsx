import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import type { Nutrient } from '@/domain/nutrients';
import { formatDriChange } from '@/domain/targets/target-format';
import { useLocale, useToday } from '@/hooks/use-clock';
import { useTarget } from '@/hooks/use-profile';

/** Compares with today's DRI value whichever day is shown. */
export function DriChangeNotice({ nutrient }: { nutrient: Nutrient }): ReactNode {
  const message = formatDriChange(useTarget(nutrient, useToday()), useLocale());
  return message !== null && <Notice message={message} />;
}

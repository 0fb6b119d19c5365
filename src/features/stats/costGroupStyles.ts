import type { Tone } from '@/src/components/common/tones';
import type { ColorName } from '@/src/constants/theme';
import type { CostGroup } from '@/src/domain/stats/costs';

export const COST_GROUP_STYLES: Record<CostGroup, { color: ColorName; tone: Tone }> = {
  fuel: { color: 'chart-fuel', tone: 'primary' },
  service: { color: 'chart-service', tone: 'warning' },
  other: { color: 'chart-other', tone: 'success' },
};

import type { UseQueryResult } from '@tanstack/react-query';
import { readGrowContext } from '@/database/ai/growContext.repository';
import { listGrowSummaries } from '@/database/grows/grow.repository';
import type { GrowContext } from '@/domain/ai/growContext';
import { isGrowFinished } from '@/domain/plan/progress';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

interface GrowContextPreview {
  growName: string;
  context: GrowContext;
}

/** What a request would send today about one grow, an active one if possible. Null without grows. */
export function useGrowContextPreview(): UseQueryResult<GrowContextPreview | null> {
  const today = useToday();
  return useLocalQuery(['growContextPreview', today], database => {
    const grows = listGrowSummaries(database);
    const grow =
      grows.find(candidate => !isGrowFinished(candidate, today)) ??
      grows.at(-1);
    if (!grow) return null;
    return {
      growName: grow.name,
      context: readGrowContext(database, grow.id, today),
    };
  });
}

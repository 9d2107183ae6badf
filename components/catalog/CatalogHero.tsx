import type { PropsWithChildren } from 'react';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface CatalogHeroProps extends PropsWithChildren {
  overline: string;
  title: string;
  summary: string;
}

/** Heads the detail view of a catalog item. `children` is its illustration. */
export function CatalogHero({
  overline,
  title,
  summary,
  children,
}: CatalogHeroProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <HeroCard hasGlow={!isNarrow}>
      <Row gap="sm">
        <Column fill gap="xs">
          <AppText variant="overline" color="onHeroMuted">
            {overline}
          </AppText>
          <AppText variant="title" color="onHero" role="heading">
            {title}
          </AppText>
          <AppText color="onHeroMuted">{summary}</AppText>
        </Column>
        {!isNarrow && children}
      </Row>
    </HeroCard>
  );
}

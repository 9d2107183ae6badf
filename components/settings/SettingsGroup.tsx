import type { PropsWithChildren } from 'react';
import { ListCard, SectionHeader } from '@/components/ui';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
}

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

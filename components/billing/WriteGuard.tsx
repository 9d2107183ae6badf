import type { PropsWithChildren } from 'react';
import { ControlsDisabledContext } from '@/components/ui';
import { useCanWrite } from '@/hooks/billing/useEntitlement';

/** Disables the controls inside it while the subscription is expired. */
export function WriteGuard({ children }: PropsWithChildren) {
  return (
    <ControlsDisabledContext value={!useCanWrite()}>
      {children}
    </ControlsDisabledContext>
  );
}

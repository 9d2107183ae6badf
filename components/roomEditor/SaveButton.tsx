import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton, type LabelledAction } from '@/components/ui';

interface SaveButtonProps extends LabelledAction {
  isSaved: boolean;
}

export function SaveButton({ isSaved, ...action }: SaveButtonProps) {
  return (
    <WriteGuard>
      <AppButton {...action} isDisabled={isSaved} />
    </WriteGuard>
  );
}

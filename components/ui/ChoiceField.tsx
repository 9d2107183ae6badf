import { FieldFrame, type FieldProps } from './FieldFrame';
import { PillGroup, type PillGroupProps } from './PillGroup';

interface ChoiceFieldProps<Value> extends FieldProps, PillGroupProps<Value> {}

/** A labelled single choice. */
export function ChoiceField<Value>(props: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame {...props}>
      <PillGroup {...props} />
    </FieldFrame>
  );
}

import FieldFrame from './FieldFrame';
import {connectField} from './formContext';
import InputBox from './InputBox';

/** `accessibleLabel` names an input that has no visible label. */
export const LabeledInput = ({
  label,
  accessibleLabel,
  value,
  error,
  hint,
  fill,
  containerRef,
  onChange,
  ...props
}) => (
  <FieldFrame
    label={label}
    error={error}
    hint={hint}
    fill={fill}
    containerRef={containerRef}>
    <InputBox
      aria-label={accessibleLabel ?? label}
      value={value ?? ''}
      hasError={Boolean(error)}
      enterKeyHint={props.multiline ? 'enter' : 'next'}
      submitBehavior={props.multiline ? 'newline' : 'submit'}
      onChangeText={onChange}
      {...props}
    />
  </FieldFrame>
);

export const TextField = connectField(LabeledInput);

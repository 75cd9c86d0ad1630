import {CheckRow} from '../CheckRow';
import SegmentedControl from '../SegmentedControl';
import FieldFrame from './FieldFrame';
import {connectField} from './formContext';

export const ChoiceField = connectField(
  ({label, options, value, error, hint, disabled, containerRef, onChange}) => (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      containerRef={containerRef}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        disabled={disabled}
        onChange={onChange}
      />
    </FieldFrame>
  ),
);

export const CheckField = connectField(
  ({label, hint, value, error, disabled, containerRef, onChange}) => (
    <FieldFrame error={error} containerRef={containerRef}>
      <CheckRow
        label={label}
        hint={hint}
        isChecked={Boolean(value)}
        disabled={disabled}
        onChange={onChange}
      />
    </FieldFrame>
  ),
);

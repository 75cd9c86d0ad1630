import Circle from 'lucide-react-native/icons/circle';
import {useState} from 'react';
import PickerSheet from '../PickerSheet';
import FieldFrame from './FieldFrame';
import {connectField} from './formContext';
import SelectBox from './SelectBox';

/** `options` is [{value, label, detail?, icon?}], or a function that returns them when the sheet opens; `text` then labels the value. */
export const SelectInput = ({
  label,
  value,
  options,
  text,
  placeholder,
  placeholderColor,
  error,
  hint,
  fill,
  disabled,
  containerRef,
  onChange,
  onAdd,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const isLazy = typeof options === 'function';
  const selectedText = isLazy
    ? text
    : options.find(option => option.value === value)?.label;

  const closeAndCall = callback => argument => {
    setIsOpen(false);
    callback(argument);
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      fill={fill}
      containerRef={containerRef}>
      <SelectBox
        label={label}
        text={selectedText}
        placeholder={placeholder}
        placeholderColor={placeholderColor}
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={(isLazy ? options() : options).map(option => ({
            icon: Circle,
            ...option,
          }))}
          value={value}
          onSelect={closeAndCall(onChange)}
          onAdd={onAdd && closeAndCall(onAdd)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export const SelectField = connectField(SelectInput);

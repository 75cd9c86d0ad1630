import {getIn} from 'formik';
import {createContext, memo, useContext, useEffect, useRef} from 'react';
import useFormat from '~hooks/useFormat';
import useStableCallback from '~hooks/useStableCallback';

export const FormContext = createContext(null);

/**
 * Connects a controlled input to the form's value at the path `name`. The input re-renders only when its
 * own props change. `onValueChange(value)` lets the screen update dependent fields.
 */
export function connectField(Input) {
  const MemoizedInput = memo(Input);

  return function ConnectedField({name, onValueChange, ...props}) {
    const {values, fieldErrors, setValues, registry} = useContext(FormContext);
    const format = useFormat();
    const containerRef = useRef(null);
    const inputRef = useRef(null);

    useEffect(
      () => registry.registerField({name, containerRef, inputRef}),
      [registry, name],
    );

    const changeValue = useStableCallback(value => {
      setValues({[name]: value});
      onValueChange?.(value);
    });
    const focusNextField = useStableCallback(() =>
      registry.focusNextField(name),
    );

    return (
      <MemoizedInput
        value={getIn(values, name)}
        error={fieldErrors[name] && format.fieldError(fieldErrors[name])}
        containerRef={containerRef}
        inputRef={inputRef}
        onChange={changeValue}
        onSubmitEditing={focusNextField}
        {...props}
      />
    );
  };
}

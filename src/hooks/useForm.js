// Formik with a joi schema, a stored draft, a double-tap guard and focus handling. Pass the result to <Form>.
import {validateFields} from '@yolkasa/books/validation';
import isEqual from 'fast-deep-equal';
import {useFormik} from 'formik';
import {useEffect, useRef, useState} from 'react';
import useDraft from './useDraft';
import useFieldRegistry from './useFieldRegistry';
import useStableCallback from './useStableCallback';

const NO_ERRORS = {fieldErrors: {}, formError: null};

/**
 * `toFields` maps the form's values to the schema's fields. `onSubmit(fields, baseFields)` may throw a
 * DomainError or an ApiError, whose field errors then show beside their inputs.
 */
const useForm = ({
  schema,
  initialValues,
  draftKey,
  toFields = values => values,
  onSubmit,
}) => {
  const registry = useFieldRegistry();
  const {readDraft, saveDraft, removeDraft} = useDraft(draftKey);
  const [restoredDraft, setRestoredDraft] = useState(readDraft);
  const [baseValues, setBaseValues] = useState(
    restoredDraft?.baseValues ?? initialValues,
  );
  // Keyed by field path, as the API's are; Formik's own errors are nested and hold only strings.
  const [errors, setErrors] = useState(NO_ERRORS);
  const isSubmittingRef = useRef(false);

  function showErrors(fieldErrors, error) {
    const hasVisibleField = registry.scrollToFirstField(
      Object.keys(fieldErrors),
    );
    setErrors({fieldErrors, formError: hasVisibleField ? null : error});
  }

  const formik = useFormik({
    initialValues: restoredDraft?.values ?? baseValues,
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values) {
      const {value: fields, errors: fieldErrors} = validateFields(
        schema,
        toFields(values),
      );
      if (fieldErrors) {
        showErrors(fieldErrors, {code: 'invalid', fields: fieldErrors});
        return;
      }
      setErrors(NO_ERRORS);
      try {
        await onSubmit(fields, toFields(baseValues));
      } catch (error) {
        showErrors(error.fields ?? {}, error);
      }
    },
  });

  useEffect(() => {
    if (isEqual(formik.values, baseValues)) {
      removeDraft();
    } else {
      saveDraft({values: formik.values, baseValues});
    }
  }, [formik.values, baseValues, saveDraft, removeDraft]);

  /** Sets values by field path and clears their errors. */
  const setValues = useStableCallback(valuesByPath => {
    const paths = Object.keys(valuesByPath);
    paths.forEach(path => formik.setFieldValue(path, valuesByPath[path]));
    if (errors !== NO_ERRORS) {
      const isUntouched = ([errorPath]) =>
        !paths.some(path => `${errorPath}.`.startsWith(`${path}.`));
      setErrors(current => ({
        fieldErrors: Object.fromEntries(
          Object.entries(current.fieldErrors).filter(isUntouched),
        ),
        formError: null,
      }));
    }
  });

  const submit = useStableCallback(async () => {
    // A ref, because a second tap can arrive before React renders isSubmitting.
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await formik.submitForm();
      isSubmittingRef.current = false;
    }
  });

  function discardDraft() {
    setRestoredDraft(undefined);
    setBaseValues(initialValues);
    setErrors(NO_ERRORS);
    formik.resetForm({values: initialValues});
  }

  return {
    ...errors,
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    isDraftRestored: restoredDraft !== undefined,
    registry,
    setValues,
    submit,
    discardDraft,
    removeDraft,
  };
};

export default useForm;

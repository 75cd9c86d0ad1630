import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import useFormat from '~hooks/useFormat';
import Button from '../Button';
import Notice from '../Notice';
import {BottomBar, ScrollBody} from '../Screen';
import {FormContext} from './formContext';

/** The scrolling body of a form. `form` comes from useForm or useRecordForm. */
export const Form = ({form, contentStyle, children}) => {
  const {t} = useTranslation();
  return (
    <FormContext value={form}>
      <ScrollBody
        scrollRef={form.registry.scrollRef}
        contentRef={form.registry.contentRef}
        contentStyle={contentStyle}>
        {form.isDraftRestored && (
          <Notice
            icon={History}
            message={t('common.draftRestored')}
            actionLabel={t('common.startOver')}
            onAction={form.discardDraft}
          />
        )}
        {children}
      </ScrollBody>
    </FormContext>
  );
};

/** Shows a failure that belongs to no visible field. */
export const FormError = ({form}) => {
  const format = useFormat();
  return (
    form.formError && (
      <Notice tone="negative" message={format.error(form.formError)} />
    )
  );
};

export const SubmitBar = ({form, label, children}) => (
  <BottomBar>
    <FormError form={form} />
    {children}
    <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
  </BottomBar>
);
